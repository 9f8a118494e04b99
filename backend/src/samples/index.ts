import type { Context } from "../context";
import { loadOnce } from "../services/installation.service";
import { loadDirectorySamples } from "./directory.samples";
import { loadFeedSamples } from "./feed.samples";
import { loadMarketSamples } from "./market.samples";
import { loadPointsSamples } from "./points.samples";
import { addSampleMember } from "./sample-members";
import { loadStoresSamples } from "./stores.samples";

const LOADERS = [loadStoresSamples, loadMarketSamples, loadPointsSamples, loadFeedSamples, loadDirectorySamples];

/** Plainly fictional data for local mode, loaded through the services on the first start. */
export const loadSamples = (ctx: Context) =>
  // Sample stores pay with the stand-in, whichever provider members will use.
  loadOnce({ ...ctx, settings: { ...ctx.settings, PAYMENT_PROVIDER: "test" } }, "samples", async (ctx) => {
    const author = await addSampleMember(ctx, "admin@example.org", "Sample Admin", "Jaipur");
    for (const load of LOADERS) await load(ctx, { ...author, role: "admin" });
  });
