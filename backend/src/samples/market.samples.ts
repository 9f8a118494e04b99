import type { Context } from "../context";
import type { Actor } from "../services/actor";

export async function loadMarketSamples(_ctx: Context, _admin: Actor): Promise<void> {}
