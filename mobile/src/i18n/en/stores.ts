export const stores = { myStore: "My store" };
