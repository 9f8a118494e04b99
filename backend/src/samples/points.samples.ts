import type { Context } from "../context";
import type { Actor } from "../services/actor";

export async function loadPointsSamples(_ctx: Context, _admin: Actor): Promise<void> {}
