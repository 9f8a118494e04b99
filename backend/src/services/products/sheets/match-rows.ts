import { toLatinDigits } from "@hub/contract/digits";
import { problem } from "@hub/contract/problems";
import type { ProductRow } from "../product-view";
import { cellsOf, skuOf } from "./cells";
import type { Fault, SheetRow } from "./sheet";

/** The product that a row is about, or why that cannot be told. A row with neither is a new product. */
export interface Match {
  product?: ProductRow;
  fault?: Fault;
}

const folded = (text: string | null | undefined) =>
  toLatinDigits(text ?? "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/\s+/g, "");

/** `500 g`, `500g` and `500 gms` are one unit. */
const keyOf = ({ name, unit }: { name?: string; unit?: string | null }) =>
  `${folded(name)}\n${folded(unit).replace(/(?<=\d)(?:gms?|grams?)$/, "g")}`;

/** Excel opens `0012` as 12, and saves it so. */
export const withoutLeadingZeros = (sku: string) => sku.replace(/^0+(?=\d+$)/, "");

function groupBy<Item>(items: Iterable<Item>, keyFor: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyFor(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Pairs rows with products, from the surest sign to the least sure. No product is given to two rows. */
export function matchRows(rows: SheetRow[], products: ProductRow[]): Map<SheetRow, Match> {
  const matches = new Map<SheetRow, Match>();
  const free = new Set(products);
  const unmatched = (some: SheetRow[]) => some.filter((row) => !matches.has(row));

  function pair(row: SheetRow, product: ProductRow | undefined): void {
    if (product && free.delete(product)) matches.set(row, { product });
  }

  function refuseRepeats(some: SheetRow[], keyFor: (row: SheetRow) => string, faultOf: (first: number) => Fault) {
    for (const [first, ...repeats] of groupBy(some, keyFor).values())
      for (const row of unmatched(repeats)) if (first) matches.set(row, { fault: faultOf(first.row) });
  }

  function pairWhereOnlyOne(
    some: SheetRow[],
    rowKey: (row: SheetRow) => string,
    productKey: (product: ProductRow) => string,
  ) {
    const groups = groupBy(free, productKey);
    for (const row of unmatched(some)) {
      const candidates = groups.get(rowKey(row)) ?? [];
      if (candidates.length > 1)
        matches.set(row, { fault: { problem: problem("rowMatchesMany", candidates.length), column: "name" } });
      else pair(row, candidates[0]);
    }
  }

  const rowSku = (row: SheetRow) => skuOf(row.cells)?.toLowerCase() ?? "";
  const rowKey = (row: SheetRow) => keyOf(row.cells);
  const rowName = (row: SheetRow) => folded(row.cells.name);
  const coded = rows.filter(rowSku);
  const named = rows.filter((row) => !rowSku(row) && rowName(row));

  refuseRepeats(coded, rowSku, (first) => ({ problem: problem("rowSkuRepeated", first), column: "sku" }));
  pairWhereOnlyOne(coded, rowSku, ({ sku }) => sku?.toLowerCase() ?? "");
  const byShortSku = groupBy(free, ({ sku }) => withoutLeadingZeros(sku ?? ""));
  for (const row of unmatched(coded)) {
    const isNamedSo = ({ name }: ProductRow) => row.cells.name === undefined || folded(name) === rowName(row);
    const [product, another] = byShortSku.get(withoutLeadingZeros(rowSku(row)))?.filter(isNamedSo) ?? [];
    if (!another) pair(row, product);
  }

  // A store may hold products that differ in neither name nor unit; its export tells them apart by the other cells.
  const byAllCells = groupBy(free, (product) => JSON.stringify(Object.entries(cellsOf(product)).sort()));
  for (const row of named) pair(row, byAllCells.get(JSON.stringify(Object.entries(row.cells).sort()))?.shift());

  const repeated = (first: number): Fault => ({ problem: problem("rowRepeated", first), column: "name" });
  refuseRepeats(unmatched(named), rowKey, repeated);
  pairWhereOnlyOne(named, rowKey, keyOf);
  const firstWithKey = groupBy(named, rowKey);
  for (const row of unmatched(named)) {
    const twin = firstWithKey.get(rowKey(row))?.find((other) => matches.get(other)?.product);
    if (twin) matches.set(row, { fault: repeated(twin.row) });
  }
  const saysNoUnit = (row: SheetRow) => row.cells.unit === undefined;
  pairWhereOnlyOne(named.filter(saysNoUnit), rowName, ({ name }) => folded(name));

  // A new SKU goes to the product of that name that has none yet.
  pairWhereOnlyOne(coded, rowKey, (product) => (product.sku ? "" : keyOf(product)));
  pairWhereOnlyOne(coded.filter(saysNoUnit).filter(rowName), rowName, ({ sku, name }) => (sku ? "" : folded(name)));
  return matches;
}
