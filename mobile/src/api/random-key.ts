import { getRandomValues } from "expo-crypto";

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
export const randomKey = () => getRandomValues(new Uint32Array(4)).join("-");
