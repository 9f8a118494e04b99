import type { Context } from "../context";
import type { Actor } from "../services/actor";

export async function loadStoresSamples(_ctx: Context, _admin: Actor): Promise<void> {}
