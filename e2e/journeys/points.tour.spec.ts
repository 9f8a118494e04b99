import { ok, photo } from "../../backend/tests/support/api";
import { STHANAK } from "../../backend/tests/support/directory";
import { commentOn, publish } from "../../backend/tests/support/feed";
import { addBenefit, redeem, setBalance } from "../../backend/tests/support/points";
import { openPaidStore } from "../../backend/tests/support/stores";
import { fill, press } from "../support/fixtures";
import { tour } from "../support/tour";

const HAMPER = "Paryushan parna hamper with a handwoven samayik asan";

tour("Points", async (hub) => {
  const admin = await hub.admin();
  const { owner, store } = await openPaidStore(hub, { name: "Shree Mahavir Khakhra and Farsan Bhandar" });
  const elder = await hub.join({ name: "Chandrakantbhai Hiralal Kothari-Mehta" });
  const lapsed = await hub.join({ name: "निर्मला देवी कोठारी" });
  hub.advance({ days: 1 });

  const hamper = await addBenefit(admin, {
    title: HAMPER,
    description: "Khakhra, mamra and gol papdi for a family of four. Collect it before sunset, with your own bag.",
    imageUrl: await admin.upload("benefit", await photo(800, 600)),
    pointsCost: 1200,
    stock: 12,
    perMemberLimit: 3,
    endsAt: "2099-09-30",
    storeId: store.id,
  });
  const book = await addBenefit(admin, { stock: 40 });
  await addBenefit(admin, { title: "પુસ્તકાલયનું સભ્યપદ", pointsCost: 0 });
  await addBenefit(admin, { title: "नेत्र जाँच शिविर", pointsCost: 300, stock: 0 });
  await addBenefit(admin, { title: "Winter shibir seat", pointsCost: 500, startsAt: "2099-01-01" });
  await addBenefit(admin, { title: "Yatra bus seat", pointsCost: 250_000 });

  await setBalance(admin, elder, 127_399);
  await commentOn(elder, await publish(elder));
  await ok(elder.post(`/redemptions/${(await ok(redeem(elder, book))).id}/cancel`));
  await ok(owner.post("/redemptions/use", { code: (await ok(redeem(elder, hamper))).code }));
  const { id, code } = await ok(redeem(elder, hamper));
  await ok(admin.post(`/admin/members/${lapsed.id}/card`, { validUntil: "2020-01-01" }));
  await ok(lapsed.post("/me/card/renewal"));
  await ok(admin.post("/admin/sthanaks", STHANAK));
  await hub.runJob("check-ledger");

  const openHamper = (page, t) => press(page, t("points.benefit.redeemNamed", { title: HAMPER }));

  async function checkCode(page, t) {
    await fill(page, { [t("points.counter.code")]: code });
    await press(page, t("points.counter.check"));
  }

  const memberPage = { member: admin, path: `admin/members/${lapsed.id}` };
  return [
    { name: "benefits", member: elder, path: "points" },
    { name: "redeem", member: elder, path: "points", act: openHamper },
    { name: "earning", member: elder, path: "points", act: (page, t) => press(page, t("points.earning.title")) },
    { name: "codes", member: elder, path: "points?section=codes" },
    { name: "history", member: elder, path: "points?section=history" },
    { name: "code", member: elder, path: `codes/${id}` },
    { name: "expired-card", member: lapsed, path: "points" },
    { name: "counter", member: owner, path: "counter" },
    { name: "counter-found", member: owner, path: "counter", act: checkCode },
    { name: "members", member: admin, path: "admin/members" },
    { name: "member", ...memberPage },
    { name: "adjust", ...memberPage, act: (page, t) => press(page, t("points.members.adjust")) },
    {
      name: "renewals",
      member: admin,
      path: "admin/cards",
      act: (page, t) => press(page, t("points.cards.extendMany")),
    },
    { name: "admin-benefits", member: admin, path: "admin/benefits" },
    { name: "editor", member: admin, path: `admin/benefit/${hamper.id}` },
    { name: "report", member: admin, path: "admin/points" },
    { name: "audit", member: admin, path: "admin/audit" },
  ];
});
