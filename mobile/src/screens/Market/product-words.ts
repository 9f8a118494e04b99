import { formatRupees } from "@hub/contract/money";
import type { Product } from "@hub/contract/products";

/** How a message names a product. */
export const productWords = ({ name, unit, priceMinor }: Product) => ({
  product: unit ? `${name}, ${unit}` : name,
  price: formatRupees(priceMinor),
});

/** Rounded down, so that it never promises more than the seller gives. */
export const percentOff = ({ priceMinor, mrpMinor }: Product) =>
  mrpMinor ? Math.floor((100 * (mrpMinor - priceMinor)) / mrpMinor) : 0;
