import type { Context } from "../context";
import type { Actor } from "../services/actor";

export async function loadDirectorySamples(_ctx: Context, _admin: Actor): Promise<void> {}
