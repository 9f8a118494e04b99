export const STORE_CATEGORIES = [
  "food",
  "grocery",
  "clothing",
  "jewellery",
  "books",
  "religious",
  "home",
  "health",
  "services",
  "other",
] as const;
export type StoreCategory = (typeof STORE_CATEGORIES)[number];
