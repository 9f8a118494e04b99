/**
 * What may be saved on the device, in characters. Android reads at most 2 MB from one key and holds 6 MB in all,
 * and an Indic letter takes 3 bytes. The saved queries share one key, and each kept copy has its own.
 */
export const ROOM = { inOneKey: 600_000, inAllCopies: 1_000_000, copies: 200 };
