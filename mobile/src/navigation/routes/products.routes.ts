import type { Area } from "../area";

export type ProductsParams = Record<never, undefined>;

export const productsArea: Area<ProductsParams> = { screens: {} };
