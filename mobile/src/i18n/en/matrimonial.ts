export const matrimonial = {};
