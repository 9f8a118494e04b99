import assert from "node:assert/strict";
import { describe, test } from "node:test";
import sharp from "sharp";
import { takeDownProduct } from "../src/services/products/product-writes.service";
import { fileForm, ok, refused } from "./support/api";
import { openShop } from "./support/products";
import { addPlan, openUnpaidStore } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer();
const buyer = await hub.join();
const namesAt = async (caller, path) => (await ok(caller.get(path))).items.map(({ name }) => name);

describe("a product", () => {
  test("is created with defaults, and read with its seller", async () => {
    const { add, store } = await openShop(hub);
    const { id, createdAt, ...created } = await add({ name: "  Kaju  Katli ", unit: " " });
    assert.deepEqual(created, {
      storeId: store.id,
      name: "Kaju Katli",
      priceMinor: 12_000,
      mrpMinor: null,
      unit: null,
      sku: null,
      description: "",
      imageUrls: [],
      thumbUrl: null,
      inStock: true,
      hidden: false,
    });
    const seller = { id: store.id, name: "Arihant Foods", phone: "+919876543210", city: "Jaipur" };
    assert.deepEqual(await ok(buyer.get(`/products/${id}`)), { id, createdAt, ...created, store: seller });
  });

  test("refuses bad fields by name", async () => {
    const { owner, path, add } = await openShop(hub);
    const photos = Array.from({ length: 6 }, () => "/media/x.jpg");
    const bad = [
      { name: " " },
      { name: "ख".repeat(81) },
      { priceMinor: 0 },
      { priceMinor: 19.99 },
      { priceMinor: 2 ** 31 },
      { mrpMinor: 99 },
      { sku: "a\0" },
      { imageUrls: photos },
      { imageUrls: [await buyer.upload("product")] },
    ];
    for (const fields of bad) {
      const reply = await refused(
        owner.post(path, { name: "Sev", priceMinor: 100, ...fields }),
        400,
        "VALIDATION_FAILED",
      );
      assert.deepEqual(Object.keys(reply.fields), Object.keys(fields));
    }
    await add({ name: "🙏".repeat(80) });
  });

  test("keeps what an edit leaves out, and its MRP at or above its price", async () => {
    const { owner, add } = await openShop(hub);
    const before = await add({ mrpMinor: 14_000, unit: "200 g", sku: "K1", description: "Roasted", inStock: false });
    const edit = (changes) => owner.patch(`/products/${before.id}`, changes);
    assert.deepEqual(await ok(edit({})), before);
    await Promise.all([ok(edit({ priceMinor: 13_000 })), ok(edit({ name: "Jeera Khakhra" }))]);
    await refused(edit({ priceMinor: 14_001 }), 400, "VALIDATION_FAILED");
    assert.deepEqual(await ok(edit({ mrpMinor: null })), {
      ...before,
      name: "Jeera Khakhra",
      priceMinor: 13_000,
      mrpMinor: null,
    });
  });

  test("has a SKU that is its own within the store, in any letter case", async () => {
    const { owner, path, add } = await openShop(hub);
    await add({ sku: "kh-1" });
    const other = await add({ sku: "" });
    await add({ sku: "" });
    await refused(owner.post(path, { name: "Sev", priceMinor: 100, sku: "KH-1" }), 409, "SKU_TAKEN");
    await refused(owner.patch(`/products/${other.id}`, { sku: "kh-1" }), 409, "SKU_TAKEN");
    await (await openShop(hub)).add({ sku: "kh-1" });
  });

  test("shows a 4000×3000 photo with orientation 6 and GPS upright at 1200×1600, without metadata", async () => {
    const { owner, add } = await openShop(hub);
    const taken = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: "white" } })
      .composite([
        { input: { create: { width: 400, height: 400, channels: 3, background: "black" } }, top: 0, left: 0 },
      ])
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "26/1 55/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    assert.equal((await sharp(taken).metadata()).orientation, 6);
    const urls = [await owner.upload("product", taken), await owner.upload("product")];
    const product = await add({ imageUrls: urls });

    const shown = sharp(await ok(buyer.get(product.imageUrls[0])));
    const { width, height, exif, xmp, orientation } = await shown.metadata();
    assert.deepEqual([width, height, exif, xmp, orientation], [1200, 1600, undefined, undefined, undefined]);
    const [topRight] = await shown.extract({ left: 1190, top: 10, width: 1, height: 1 }).raw().toBuffer();
    assert.ok(topRight < 20);

    const reordered = await ok(owner.patch(`/products/${product.id}`, { imageUrls: urls.toReversed() }));
    assert.deepEqual(
      [reordered.imageUrls, reordered.thumbUrl],
      [urls.toReversed(), urls[1].replace(".jpg", "_thumb.jpg")],
    );
  });

  test("is taken down by an admin once, with the reason sent to its owner", async () => {
    const { owner, add } = await openShop(hub);
    const { id } = await add();
    const admin = { id: (await hub.admin()).id, role: "admin" };
    await takeDownProduct(hub.ctx, admin, id, "Not allowed here");
    await takeDownProduct(hub.ctx, admin, id, "Not allowed here");
    await refused(owner.get(`/products/${id}`), 404, "NOT_FOUND");
    const notices = (await ok(owner.get("/me/notifications"))).items.filter(({ type }) => type === "product.removed");
    assert.deepEqual(
      notices.map(({ data }) => data),
      [{ name: "Methi Khakhra", reason: "Not allowed here" }],
    );
  });
});

describe("the list", () => {
  test("pages newest first, and searches and filters", async () => {
    const { owner, path, add } = await openShop(hub);
    await add({ name: "Methi Khakhra", unit: "200 g" });
    await add({ name: "काजू कतली", sku: "KK-7", inStock: false });
    await add({ name: "100% Ghee", hidden: true });
    const first = await ok(owner.get(`${path}?limit=2`));
    assert.deepEqual(await namesAt(owner, `${path}?cursor=${first.nextCursor}`), ["Methi Khakhra"]);
    const expected = {
      "": ["100% Ghee", "काजू कतली", "Methi Khakhra"],
      "q=200 KHAK": ["Methi Khakhra"],
      "q=kk-7": ["काजू कतली"],
      "q=कतली": ["काजू कतली"],
      "q=%25": ["100% Ghee"],
      "q=_": [],
      "q=%5C'%22🙏": [],
      "filter=outOfStock": ["काजू कतली"],
      "filter=hidden": ["100% Ghee"],
      "filter=inStock&q=h": ["100% Ghee", "Methi Khakhra"],
    };
    for (const [query, names] of Object.entries(expected))
      assert.deepEqual(await namesAt(owner, `${path}?${query}`), names, query);
  });

  test("changes many products at once, and only the store's own", async () => {
    const { owner, path, add, products } = await openShop(hub);
    const [a, b] = [await add(), await add(), await add()];
    const foreign = await (await openShop(hub)).add();
    const act = (action) => ok(owner.post(`${path}/bulk`, { action, ids: [a.id, b.id, foreign.id] }));
    const states = async (field) => (await products()).map((product) => product[field]);
    assert.deepEqual(await act("hide"), { count: 2 });
    assert.deepEqual(await states("hidden"), [true, true, false]);
    await act("markOutOfStock");
    assert.deepEqual(await states("inStock"), [false, false, true]);
    await act("restock");
    await act("show");
    assert.deepEqual(
      [await states("inStock"), await states("hidden")],
      [
        [true, true, true],
        [false, false, false],
      ],
    );
    await act("delete");
    assert.equal((await products()).length, 1);
    assert.equal((await ok(buyer.get(`/products/${foreign.id}`))).hidden, false);
  });
});

describe("access", () => {
  test("another member's edit, delete, import or export is refused, an admin's too", async () => {
    const { path, add, products } = await openShop(hub);
    const product = await add();
    for (const other of [buyer, await hub.admin()]) {
      const attempts = [
        other.post(path, { name: "Sev", priceMinor: 100 }),
        other.patch(`/products/${product.id}`, { priceMinor: 1 }),
        other.delete(`/products/${product.id}`),
        other.post(`${path}/bulk`, { action: "delete", ids: [product.id] }),
        other.post(`${path}/import`, fileForm("name,price\nSev,1")),
        other.post(`${path}/import?dryRun=true`, fileForm("name,price\nSev,1")),
        other.post(`${path}/paste`, { text: "Sev - 1" }),
        other.get(`${path}/export`),
      ];
      for (const attempt of attempts) await refused(attempt, 403, "FORBIDDEN");
    }
    assert.deepEqual(await products(), [product]);
  });

  test("buyers see neither hidden products nor those of an unpaid or expired store, which its owner still edits", async () => {
    const { owner, path, add } = await openShop(hub);
    const [shown, hidden] = [await add({ name: "Sev" }), await add({ hidden: true })];
    assert.deepEqual(await namesAt(buyer, path), ["Sev"]);
    assert.deepEqual(await namesAt(buyer, `${path}?filter=hidden`), []);
    await refused(buyer.get(`/products/${hidden.id}`), 404, "NOT_FOUND");

    hub.advance({ days: 40 });
    const unpaid = await openUnpaidStore(hub);
    const early = await ok(unpaid.owner.post(`/stores/${unpaid.store.id}/products`, { name: "Sev", priceMinor: 100 }));
    await refused(buyer.get(`/products/${early.id}`), 404, "NOT_FOUND");

    hub.advance({ days: 330 });
    const [laterBuyer, laterOwner] = [await hub.join(), await hub.signIn(owner.identifier)];
    await refused(laterBuyer.get(path), 404, "NOT_FOUND");
    await refused(laterBuyer.get(`/products/${shown.id}`), 404, "NOT_FOUND");
    await ok(laterOwner.patch(`/products/${shown.id}`, { priceMinor: 500 }));
    await ok(laterOwner.delete(`/products/${hidden.id}`));
    assert.deepEqual(await namesAt(laterOwner, path), ["Sev"]);
  });
});

describe("the limit", () => {
  const another = { name: "Sev", priceMinor: 100 };

  test("acceptance check 6: a store at its limit cannot add a product, and the message names the limit", async () => {
    const { owner, path, add } = await openShop(hub, { maxProducts: 2 });
    const [first] = [await add(), await add({ hidden: true })];
    const { message } = await refused(owner.post(path, another), 409, "PRODUCT_LIMIT_REACHED");
    assert.match(message, /limit is 2\b.*bigger plan/);
    await ok(owner.delete(`/products/${first.id}`));
    await add();
  });

  test("with one slot left, one of 12 parallel adds succeeds", async () => {
    const { owner, path, add, products } = await openShop(hub, { maxProducts: 2 });
    await add();
    const replies = await Promise.all(Array.from({ length: 12 }, () => owner.post(path, another)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(11).fill(409)]);
    assert.equal((await products()).length, 2);
  });

  test("with two slots left, an import of three new rows saves nothing", async () => {
    const { add, importFile, products } = await openShop(hub, { maxProducts: 3 });
    const product = await add();
    const sheet = "name,price\nMethi Khakhra,5\nA,1\nB,2\nC,3";
    const { preview } = await ok(importFile(sheet, "?dryRun=true"));
    assert.deepEqual([preview.limit, preview.excess], [3, 1]);
    await refused(importFile(sheet), 409, "PRODUCT_LIMIT_REACHED");
    await refused(importFile(sheet, "?skipInvalid=true"), 409, "PRODUCT_LIMIT_REACHED");
    assert.deepEqual(await products(), [product]);
  });

  test("after a move to a smaller plan, the owner chooses which products are shown", async () => {
    const { owner, store, plan } = await openUnpaidStore(hub, { plan: await addPlan(hub, { maxProducts: 3 }) });
    const path = `/stores/${store.id}/products`;
    await ok(owner.post(`${path}/import`, fileForm("name,price\nA,1\nB,2\nC,3")));
    const smaller = await addPlan(hub, { maxProducts: plan.maxProducts - 1 });
    await ok(owner.post(`/stores/${store.id}/pay`, { planId: smaller.id }));
    const [surplus] = (await ok(owner.get(`${path}?filter=hidden`))).items;
    assert.equal(surplus.name, "C");

    const unhide = [
      () => owner.patch(`/products/${surplus.id}`, { hidden: false }),
      () => owner.post(`${path}/bulk`, { action: "show", ids: [surplus.id] }),
      () => owner.post(`${path}/import`, fileForm("name,hidden\nC,no")),
    ];
    for (const attempt of unhide) await refused(attempt(), 409, "PRODUCT_LIMIT_REACHED");
    await ok(owner.post(`${path}/import`, fileForm("name,price,hidden\nA,1,yes\nC,30,no")));
    assert.deepEqual(await namesAt(await hub.join(), path), ["C", "B"]);
  });
});
