import { ok, photo } from "../../backend/tests/support/api";
import { stock } from "../../backend/tests/support/market";
import { startPayment } from "../../backend/tests/support/payments";
import { addPlan, openUnpaidStore, UPI_SETTINGS } from "../../backend/tests/support/stores";
import { choose, fill, press, test } from "../support/fixtures";
import { tour } from "../support/tour";

test.use({ settings: UPI_SETTINGS });

const LONG_NAME = "Shri Parshwanath Gruh Udyog and Dry Fruit Bhandar";
const PRICE_LIST = "Jai Jinendra\n*ગાંઠિયા* 500g - ૧૨૦/-\nMathri 100-120\nकाजू कतली 1 किलो - 1150";

async function addPlans(hub) {
  return {
    starter: await addPlan(hub, { name: "Starter", priceMinor: 49_900, months: 3, maxProducts: 4 }),
    standard: await addPlan(hub),
    business: await addPlan(hub, {
      name: "Business, five years",
      priceMinor: 12_499_900,
      months: 60,
      maxProducts: 5000,
    }),
  };
}

async function openCashStore(hub, options) {
  const shop = await openUnpaidStore(hub, options);
  const paidOn = new Date(hub.now() - 86_400_000).toISOString().slice(0, 10);
  const cash = { planId: shop.plan.id, method: "cash", amountMinor: shop.plan.priceMinor, paidOn };
  const payment = await ok((await hub.admin()).post(`/admin/stores/${shop.store.id}/payments`, cash));
  return { ...shop, payment };
}

/** A store with photos, three scripts, a large price, and a buyer who has looked at it. */
async function openBusyStore(hub, plan) {
  const owner = await hub.join({ name: "Chandraprakash Shantilal Mehta" });
  const shop = await openCashStore(hub, {
    owner,
    plan,
    name: LONG_NAME,
    website: "parshwanath-gruh-udyog.example.org",
  });
  await stock(hub, shop.store, [
    { name: "Ghevar", unit: "1 kg", hidden: true },
    { name: "काजू कतली", priceMinor: 110_000, unit: "1 किलो", inStock: false },
    { name: "જીરા ખાખરા", priceMinor: 9550, sku: "KH-02" },
    { name: "Silver Navkar Mantra frame with a carved teak stand", priceMinor: 12_499_900, mrpMinor: 15_000_000 },
  ]);
  const imageUrls = [];
  for (const colour of ["#c98a2b", "#6b8f3a"])
    imageUrls.push(await owner.upload("product", await photo(800, 600, colour)));
  const fields = { name: "Methi Khakhra", priceMinor: 12_000, mrpMinor: 14_000, unit: "200 g", imageUrls };
  const description = "Roasted by hand every morning. No onion, garlic or potato.";
  const product = await ok(owner.post(`/stores/${shop.store.id}/products`, { ...fields, description }));
  const buyer = await hub.join({ phone: "91234 56780" });
  for (const kind of ["view", "view", "contact"])
    await ok(buyer.post(`/stores/${shop.store.id}/visits`, { kind, productId: product.id }));
  await ok(owner.patch(`/stores/${shop.store.id}`, { shared: true }));
  return { ...shop, product, buyer };
}

tour("Market", async (hub) => {
  const plans = await addPlans(hub);
  const { buyer: member, store, product } = await openBusyStore(hub, plans.standard);
  await openCashStore(hub, { plan: plans.starter, name: "શ્રી મહાવીર ફરસાણ માર્ટ", city: "Ahmedabad" });
  return [
    { name: "products", member, path: "market" },
    { name: "businesses", member, path: "market", act: (page, t) => choose(page, t("market.views.businesses")) },
    { name: "store", member, path: `market/stores/${store.id}` },
    { name: "product", member, path: `market/products/${product.id}` },
    {
      name: "contact",
      member,
      path: `market/products/${product.id}`,
      act: (page, t) => press(page, t("market.contact.button")),
    },
    { name: "plans", member, path: "store-plans" },
    { name: "no-store", member, path: "my-store" },
    { name: "open-1", member, path: "open-store", act: (page) => choose(page, /Standard/) },
    { name: "open-2", member, path: `open-store/${plans.standard.id}` },
  ];
});

tour("Shopkeeper", async (hub) => {
  const plans = await addPlans(hub);
  const { owner: member, store, product, payment } = await openBusyStore(hub, plans.standard);
  const newcomer = await startPayment(hub, await openUnpaidStore(hub, { plan: plans.standard }));

  async function changeAll(page, t) {
    await press(page, t("products.select"));
    await press(page, t("products.selectAll"));
    await press(page, t("products.changeMany", { count: 5 }));
  }

  async function readList(page, t) {
    await fill(page, { [t("products.import.paste")]: PRICE_LIST });
    await press(page, t("products.import.readList"));
  }

  return [
    { name: "unpaid", member: newcomer.owner, path: "my-store" },
    { name: "open-3", member: newcomer.owner, path: `my-store/pay/${plans.standard.id}` },
    { name: "upi", member: newcomer.owner, path: `my-store/payments/${newcomer.id}` },
    { name: "my-store", member, path: "my-store" },
    { name: "price", member, path: "my-store", act: (page) => press(page, /₹120.*Methi/) },
    { name: "select", member, path: "my-store", act: changeAll },
    { name: "add", member, path: "my-store/add" },
    { name: "edit", member, path: `my-store/products/${product.id}` },
    { name: "copy", member, path: `my-store/products/${product.id}/copy` },
    { name: "import", member, path: "my-store/import" },
    { name: "preview", member, path: "my-store/import", act: readList },
    {
      name: "fix",
      member,
      path: "my-store/import",
      act: (page, t) => readList(page, t).then(() => press(page, /Mathri/)),
    },
    { name: "settings", member, path: "my-store/settings" },
    { name: "details", member, path: "my-store/details" },
    { name: "share", member, path: "my-store/share" },
    { name: "insights", member, path: `insights/${store.id}` },
    { name: "plan", member, path: "my-store/plan" },
    { name: "renew", member, path: `my-store/pay/${plans.starter.id}` },
    { name: "payments", member, path: "my-store/payments" },
    { name: "paid", member, path: `my-store/payments/${payment.id}` },
  ];
});

tour("Treasurer", async (hub) => {
  const plans = await addPlans(hub);
  const member = await hub.admin();
  const { store } = await openCashStore(hub, { plan: plans.business, name: LONG_NAME });
  const waiting = await startPayment(
    hub,
    await openUnpaidStore(hub, { plan: plans.standard, name: "श्री महावीर नमकीन" }),
  );
  await ok(waiting.claim());
  const stray = {
    amountMinor: 10_100_000,
    reference: "412345678901",
    note: "Sent twice by Shantilal Mehta on Monday.",
  };
  await ok(member.post("/admin/payments/unmatched", stray));
  return [
    { name: "desk", member, path: "admin/payments" },
    { name: "reject", member, path: "admin/payments", act: (page, t) => press(page, t("stores.desk.reject")) },
    { name: "stores", member, path: "admin/stores" },
    { name: "store", member, path: `admin/stores/${store.id}` },
    { name: "record", member, path: `admin/stores/${store.id}/record` },
    { name: "unmatched", member, path: "admin/unmatched" },
    { name: "note", member, path: "admin/unmatched/new" },
    { name: "takings", member, path: "admin/takings" },
    { name: "plans", member, path: "admin/plans" },
    { name: "plan", member, path: `admin/plans/edit?id=${plans.business.id}` },
  ];
});
