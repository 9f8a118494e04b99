import { randomUUID } from "node:crypto";
import { fileForm, photo } from "./api";
import { profileDetails } from "./matrimonial";
import { newReference, STORE_DETAILS } from "./stores";
import { LISTING, STHANAK, TEXT, VIHAAR } from "./world";

export const CALLERS = ["guest", "stranger", "owner", "admin"];

/** What each of `CALLERS` gets: a success, a refusal (403 or 404), or the named error. */
const OPEN = ["ok", "ok", "ok", "ok"];
const MEMBERS = ["UNAUTHORIZED", "ok", "ok", "ok"];
const OWNER = ["UNAUTHORIZED", "refused", "ok", "refused"];
const OWNER_OR_ADMIN = ["UNAUTHORIZED", "refused", "ok", "ok"];
const ADMINS = ["UNAUTHORIZED", "FORBIDDEN", "FORBIDDEN", "ok"];
const membersGet = (error) => ["UNAUTHORIZED", error, error, error];
const allGet = (error) => CALLERS.map(() => error);

const reason = { reason: "A reason" };
const newEmail = () => ({ email: `${randomUUID()}@example.org` });
const idOf =
  (field, record, rest = {}) =>
  async (world) => ({ [field]: (await world[record]).id, ...rest });
const counterCode = async (world) => ({ code: (await world.counterCode).code });
const UNSIGNED_EVENT = {
  type: "payment.succeeded",
  data: { paymentId: randomUUID(), amountMinor: 100, reference: newReference() },
};

/**
 * Route → [outcomes, the record of `worldOf` that must exist and fills `:id`, the body or query].
 * The last may be a function of the world and the caller.
 */
export const ACCESS = {
  "GET /health": [OPEN],
  "GET /community": [OPEN],
  "GET /community/pages": [OPEN, null, { page: "privacy" }],
  "PUT /admin/community/pages?page=contact": [ADMINS, null, { body: "1 Sample Road" }],
  "DELETE /admin/community/pages": [ADMINS, null, { page: "contact" }],
  "GET /admin/setup": [ADMINS],
  "POST /auth/request-code": [OPEN, null, newEmail],
  "POST /auth/verify": [allGet("CODE_INVALID"), null, { ...newEmail(), code: "000000" }],
  "POST /auth/refresh": [allGet("UNAUTHORIZED"), null, { refreshToken: "unknown" }],
  "POST /auth/sign-out": [MEMBERS],
  "POST /media": [MEMBERS, null, async () => fileForm(await photo())],

  "POST /me": [membersGet("PROFILE_EXISTS"), null, { name: "Again", city: "Surat", dob: "1990-01-01" }],
  "GET /me": [MEMBERS],
  "PATCH /me": [MEMBERS],
  "DELETE /me": [["UNAUTHORIZED", "ok", "ok", "LAST_ADMIN"]],
  "GET /me/export": [MEMBERS],
  "GET /me/deletion-losses": [MEMBERS],
  "POST /me/identifiers/request-code": [MEMBERS, null, newEmail],
  "POST /me/identifiers": [membersGet("CODE_INVALID"), null, { ...newEmail(), code: "000000" }],
  "GET /me/notifications": [MEMBERS],
  "POST /me/notifications/read": [OWNER, null, idOf("upToId", "notification")],
  "GET /me/notification-settings": [MEMBERS],
  "PUT /me/notification-settings": [MEMBERS, null, { vihaar: false }],
  "POST /device-tokens": [MEMBERS, null, { token: "a-device", platform: "android" }],
  "DELETE /device-tokens": [MEMBERS],

  "GET /store-plans": [OPEN],
  "GET /admin/store-plans": [ADMINS],
  "POST /admin/store-plans": [ADMINS, null, { name: "Small", priceMinor: 100, months: 1, maxProducts: 1 }],
  "PATCH /admin/store-plans/:id": [ADMINS, "plan", { name: "Renamed" }],
  "GET /stores": [MEMBERS, "store"],
  "POST /stores": [MEMBERS, null, idOf("planId", "plan", STORE_DETAILS)],
  "GET /me/store": [OWNER, "store"],
  "GET /stores/:id": [MEMBERS, "store"],
  "PATCH /stores/:id": [OWNER, "store", { name: "Renamed" }],
  "GET /stores/:id/quote": [OWNER, "store", idOf("planId", "plan")],
  "POST /stores/:id/pay": [OWNER, "store"],
  "GET /stores/:id/payments": [OWNER, "store"],
  "GET /admin/stores": [ADMINS],
  "GET /admin/stores/:id": [ADMINS, "store"],
  "POST /admin/stores/:id/suspend": [ADMINS, "store", reason],
  "POST /admin/stores/:id/restore": [ADMINS, "suspendedStore"],

  "POST /payments/webhook": [allGet("UNAUTHORIZED"), null, UNSIGNED_EVENT],
  "GET /payments/:id": [OWNER_OR_ADMIN, "payment"],
  "GET /payments/:id/receipt": [OWNER_OR_ADMIN, "payment"],
  "GET /payments/:id/qr": [OWNER_OR_ADMIN, "openPayment"],
  "POST /payments/:id/reference": [OWNER, "openPayment", () => ({ reference: newReference() })],
  "GET /admin/payments": [ADMINS],
  "GET /admin/payments/takings": [ADMINS],
  "GET /admin/payments/export": [ADMINS],
  "GET /admin/payments/unmatched": [ADMINS],
  "POST /admin/payments/unmatched": [ADMINS, null, { amountMinor: 100, note: "Unknown" }],
  "POST /admin/payments/unmatched/:id/resolve": [ADMINS, "unmatchedMoney", reason],
  "POST /admin/payments/:id/confirm": [ADMINS, "claimedPayment"],
  "POST /admin/payments/:id/reject": [ADMINS, "claimedPayment", reason],
  "POST /admin/payments/:id/reverse": [ADMINS, "payment", reason],
  "POST /admin/stores/:id/payments": [
    ADMINS,
    "unpaidStore",
    idOf("planId", "plan", { method: "cash", amountMinor: 149_900, paidOn: "2026-01-01" }),
  ],

  "GET /stores/:id/products": [MEMBERS, "store"],
  "POST /stores/:id/products": [OWNER, "store", { name: "Ghevar", priceMinor: 100 }],
  "POST /stores/:id/products/bulk": [
    OWNER,
    "store",
    async ({ product }) => ({ action: "delete", ids: [(await product).id] }),
  ],
  "POST /stores/:id/products/import": [OWNER, "store", () => fileForm("name,price\nKhakhra,120")],
  "POST /stores/:id/products/paste": [OWNER, "store", { text: "Khakhra 120" }],
  "GET /stores/:id/products/export": [OWNER, "store"],
  "GET /product-template": [MEMBERS],
  "GET /products/:id": [MEMBERS, "product"],
  "PATCH /products/:id": [OWNER, "product", { name: "Renamed" }],
  "DELETE /products/:id": [OWNER, "product"],
  "GET /market/search": [MEMBERS, "product", { q: "khakhra" }],
  "POST /stores/:id/visits": [MEMBERS, "store", { kind: "view" }],
  "GET /stores/:id/insights": [OWNER, "store"],
  "GET /stores/:id/share-link": [OWNER, "sharedStore"],
  "GET /shop/:id": [OPEN, "sharedStore"],
  "GET /shop/:id/poster": [OPEN, "sharedStore"],

  "POST /me/daily-open": [MEMBERS],
  "GET /me/points": [MEMBERS],
  "GET /me/points/today": [MEMBERS],
  "GET /benefits": [MEMBERS],
  "GET /admin/benefits": [ADMINS],
  "GET /admin/benefits/:id": [ADMINS, "benefit"],
  "POST /admin/benefits": [ADMINS, null, { title: "Book", pointsCost: 10 }],
  "PATCH /admin/benefits/:id": [ADMINS, "benefit", { title: "Renamed" }],
  "POST /redemptions": [MEMBERS, null, idOf("benefitId", "benefit")],
  "GET /redemptions": [MEMBERS, "redemption"],
  "GET /redemptions/:id": [OWNER, "redemption"],
  "POST /redemptions/:id/cancel": [OWNER, "redemption"],
  "POST /redemptions/check": [OWNER_OR_ADMIN, null, counterCode],
  "POST /redemptions/use": [OWNER_OR_ADMIN, null, counterCode],
  "GET /me/counter": [MEMBERS],
  "GET /me/counter/codes": [MEMBERS],
  "GET /me/card/renewal": [MEMBERS],
  "POST /me/card/renewal": [["UNAUTHORIZED", "CARD_NOT_EXPIRED", "ok", "CARD_NOT_EXPIRED"], "expiredCard"],
  "GET /admin/points/months": [ADMINS],
  "GET /admin/points/integrity": [ADMINS],
  "POST /admin/points/integrity": [ADMINS],
  "GET /admin/redemptions/export": [ADMINS],
  "GET /admin/audit": [ADMINS],
  "GET /admin/members": [ADMINS],
  "GET /admin/members/:id": [ADMINS, "owner"],
  "GET /admin/members/:id/points": [ADMINS, "owner"],
  "POST /admin/members/:id/points": [ADMINS, "owner", { delta: 5, note: "Thanks" }],
  "POST /admin/members/:id/role": [ADMINS, "owner", { role: "member" }],
  "POST /admin/members/:id/card": [ADMINS, "owner", { validUntil: "2099-01-01" }],
  "POST /admin/members/:id/card/decline-renewal": [ADMINS, "renewalRequester", reason],
  "POST /admin/members/:id/move": [ADMINS, "owner", () => ({ ...newEmail(), ...reason })],
  "POST /admin/members/:id/suspend": [ADMINS, "owner", reason],
  "POST /admin/members/:id/restore": [ADMINS, "owner"],
  "GET /admin/cards/renewals": [ADMINS],
  "GET /admin/cards/expiring": [ADMINS, null, { before: "2020-01-01" }],
  "POST /admin/cards/extend": [ADMINS, null, { expiringBefore: "2019-01-01", validUntil: "2099-01-01" }],

  "GET /posts": [MEMBERS, "post"],
  "POST /posts": [MEMBERS, null, { body: "Hello" }],
  "GET /posts/:id": [MEMBERS, "post"],
  "DELETE /posts/:id": [OWNER, "post"],
  "POST /posts/:id/like": [MEMBERS, "post"],
  "DELETE /posts/:id/like": [MEMBERS, "post"],
  "GET /posts/:id/comments": [MEMBERS, "post"],
  "POST /posts/:id/comments": [MEMBERS, "post", { body: "Hello" }],
  "DELETE /comments/:id": [OWNER, "comment"],
  "GET /blocks": [MEMBERS, "block"],
  "POST /blocks": [MEMBERS, null, idOf("memberId", "bystander")],
  "DELETE /blocks/:id": [OWNER, "block"],
  "POST /reports": [MEMBERS, null, idOf("targetId", "bystanderPost", { targetType: "post", ...reason })],
  "GET /admin/reports": [ADMINS],
  "POST /admin/reports/:id/action": [ADMINS, "report"],
  "POST /admin/reports/:id/dismiss": [ADMINS, "report"],

  "GET /professionals": [MEMBERS, "listing"],
  "GET /professionals/professions": [MEMBERS],
  "GET /professionals/:id": [MEMBERS, "listing"],
  "GET /me/professional": [OWNER, "listing"],
  "PUT /me/professional": [
    MEMBERS,
    null,
    async (_, caller) => ({ ...LISTING, proofUrl: await caller.upload?.("proof") }),
  ],
  "GET /admin/professionals": [ADMINS],
  "GET /admin/professionals/:id": [ADMINS, "listing"],
  "POST /admin/professionals/:id/verify": [ADMINS, "pendingListing"],
  "POST /admin/professionals/:id/reject": [ADMINS, "pendingListing", reason],
  ...publishedByAdmins("sthanaks", "sthanak", STHANAK),
  ...publishedByAdmins("vihaar", "vihaar", VIHAAR),
  ...publishedByAdmins("content", "text", TEXT),
  ...publishedByAdmins("quotes", "quote", { text: "Humility is the root of dharma" }),
  "POST /vihaar/:id/follow": [MEMBERS, "vihaar"],
  "DELETE /vihaar/:id/follow": [MEMBERS, "vihaar"],
  "POST /quotes/:id/favourite": [MEMBERS, "quote"],
  "DELETE /quotes/:id/favourite": [MEMBERS, "quote"],

  "GET /me/matrimonial": [OWNER, "profile"],
  "PUT /me/matrimonial": [MEMBERS, null, profileDetails()],
  "PATCH /me/matrimonial": [OWNER, "profile", { hidden: true }],
  "DELETE /me/matrimonial": [OWNER, "profile"],
  "GET /matrimonial/profiles": [OWNER, "profile"],
  "GET /matrimonial/profiles/:id": [OWNER, "suitorProfile"],
  "GET /matrimonial/interests": [OWNER, "interest"],
  "POST /matrimonial/interests": [OWNER, null, idOf("toProfileId", "suitorProfile")],
  "POST /matrimonial/interests/:id/accept": [OWNER, "interest"],
  "POST /matrimonial/interests/:id/decline": [OWNER, "interest"],
  "GET /admin/matrimonial": [ADMINS],
  "GET /admin/matrimonial/:id": [ADMINS, "profile"],
  "POST /admin/matrimonial/:id/approve": [ADMINS, "profile"],
  "POST /admin/matrimonial/:id/reject": [ADMINS, "profile", reason],
};

function publishedByAdmins(name, record, fields) {
  return {
    [`GET /${name}`]: [MEMBERS],
    [`GET /${name}/:id`]: [MEMBERS, record],
    [`POST /admin/${name}`]: [ADMINS, null, fields],
    [`PATCH /admin/${name}/:id`]: [ADMINS, record, fields],
    [`DELETE /admin/${name}/:id`]: [ADMINS, record],
  };
}
