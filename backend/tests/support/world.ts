import { ok } from "./api";
import { approvedProfile, candidate } from "./matrimonial";
import { addPlan, newReference, openUnpaidStore } from "./stores";

export const LISTING = {
  profession: "Doctor",
  qualification: "MBBS",
  regNo: "RMC-1234",
  city: "Jaipur",
  phone: "98290 33333",
};
export const STHANAK = { name: "Sample Sthanak", address: "1 Sample Road", city: "Jaipur" };
export const VIHAAR = { title: "Sample M.Sa.", currentPlace: "Jaipur", fromDate: "2030-01-01" };
export const TEXT = { kind: "knowledge", title: "Five vows", body: "Ahimsa comes first." };

/** One member's records, each made when it is first asked for: `await world.store`. Needs `UPI_SETTINGS`. */
export function worldOf(hub, admin) {
  const byOwner = async (path, body?) => ok((await world.owner).post(path, body));
  const byAdmin = (path, body?) => ok(admin.post(`/admin${path}`, body));
  const idOf = async (name) => (await world[name]).id;

  const makers = {
    owner: () => hub.join({ dob: "1971-11-23" }),
    stranger: () => hub.join(),
    plan: () => addPlan(hub),
    unpaidStore: async () => (await openUnpaidStore(hub, { owner: await world.owner, plan: await world.plan })).store,
    openPayment: async () => ({ id: (await byOwner(`/stores/${await idOf("unpaidStore")}/pay`)).paymentId }),
    claimedPayment: async () =>
      byOwner(`/payments/${await idOf("openPayment")}/reference`, { reference: newReference() }),
    payment: async () => byAdmin(`/payments/${await idOf("claimedPayment")}/confirm`),
    store: () => world.payment.then(() => world.unpaidStore),
    sharedStore: async () => ok((await world.owner).patch(`/stores/${await idOf("store")}`, { shared: true })),
    suspendedStore: async () => byAdmin(`/stores/${await idOf("store")}/suspend`, { reason: "Unfit goods" }),
    unmatchedMoney: () => byAdmin("/payments/unmatched", { amountMinor: 100, note: "Unknown transfer" }),
    product: async () => byOwner(`/stores/${await idOf("store")}/products`, { name: "Khakhra", priceMinor: 12_000 }),
    benefit: () => byAdmin("/benefits", { title: "Samayik book", pointsCost: 0 }),
    redemption: async () => byOwner("/redemptions", { benefitId: await idOf("benefit") }),
    /** A third member's code, for a benefit of the owner's store. */
    async counterCode() {
      const benefit = await byAdmin("/benefits", { title: "Discount", pointsCost: 0, storeId: await idOf("store") });
      return ok((await hub.join()).post("/redemptions", { benefitId: benefit.id }));
    },
    expiredCard: async () => byAdmin(`/members/${await idOf("owner")}/card`, { validUntil: "2020-01-01" }),
    renewalRequester: () => world.expiredCard.then(() => byOwner("/me/card/renewal")).then(() => world.owner),
    bystander: () => hub.join(),
    bystanderPost: async () => ok((await world.bystander).post("/posts", { body: "Hello" })),
    post: () => byOwner("/posts", { body: "Jai Jinendra" }),
    comment: async () => byOwner(`/posts/${await idOf("post")}/comments`, { body: "Well said" }),
    block: async () => byOwner("/blocks", { memberId: await idOf("bystander") }),
    report: async () =>
      ok(
        (await world.bystander).post("/reports", { targetType: "post", targetId: await idOf("post"), reason: "Rude" }),
      ),
    async pendingListing() {
      const owner = await world.owner;
      return ok(owner.put("/me/professional", { ...LISTING, proofUrl: await owner.upload("proof") }));
    },
    listing: async () => byAdmin(`/professionals/${await idOf("pendingListing")}/verify`),
    sthanak: () => byAdmin("/sthanaks", STHANAK),
    vihaar: () => byAdmin("/vihaar", VIHAAR),
    text: () => byAdmin("/content", TEXT),
    quote: () => byAdmin("/quotes", { text: "Souls help one another" }),
    profile: async () => ({ id: await approvedProfile(admin, await world.owner) }),
    suitor: () => world.profile.then(() => candidate(hub, admin, { gender: "male" })),
    suitorProfile: async () => ({ id: (await world.suitor).profileId }),
    interest: async () =>
      ok((await world.suitor).post("/matrimonial/interests", { toProfileId: await idOf("profile") })),
    notification: () =>
      world.profile.then(async () => (await ok((await world.owner).get("/me/notifications"))).items[0]),
  };

  const made = {};
  const world = new Proxy(made, { get: (_, name) => (made[name] ??= makers[name]()) });
  return world;
}
