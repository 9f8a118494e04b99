import type { Context } from "../../context";

export async function loadStarterContent(_ctx: Context): Promise<void> {}
