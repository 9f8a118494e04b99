import type { Context } from "../../context";

/** Call it in the transaction that creates products or changes their name or description. */
export async function indexProducts(
  _ctx: Context,
  _products: { id: string; seq: number; storeId: string; name: string; description: string }[],
): Promise<void> {}

/** Call it in the transaction that creates or renames a store. */
export async function indexStore(_ctx: Context, _store: { id: string; name: string }): Promise<void> {}
