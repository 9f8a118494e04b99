import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "drizzle-orm";
import { ok, refused } from "./support/api";
import { search, stock } from "./support/market";
import { addPlan, openPaidStore, openUnpaidStore } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer({ PUBLIC_URL: "https://hub.example.org" });
hub.setTime("2030-01-25T06:00:00Z");
const [buyer, admin, plan] = [await hub.join(), await hub.admin(), await addPlan(hub, { months: 1 })];

/** Each test's store has a city of its own, which keeps other tests' products out of `names`. */
let towns = 0;
async function shop(items, fields = {}) {
  const city = `Town ${++towns}`;
  const { owner, store } = await openPaidStore(hub, { plan, city, ...fields });
  const names = async (q) => (await search(buyer, { q, city })).items.map(({ name }) => name);
  return { owner, store, city, names, rows: await stock(hub, store, items) };
}

test("a product is found whichever script or spelling either side used", async () => {
  const spellings = [
    ["Khakhra", "khakra", "खाखरा", "ખાખરા"],
    ["Bandhani Saree", "bandhni sari", "बांधनी साड़ी", "બાંધણી સાડી"],
    ["Gathiya", "ganthia", "गाठिया", "ગાંઠિયા"],
    ["Ghee", "ghi", "घी", "ઘી"],
    ["Jeera", "zeera", "जीरा", "જીરા"],
  ];
  const { names } = await shop(spellings.flat());
  for (const group of spellings)
    for (const asked of group) {
      const found = await names(asked);
      assert.equal(found[0], asked);
      assert.deepEqual(found.sort(), [...group].sort(), asked);
    }
});

test("prefixes, any word order, one typo and loanwords find it, and unrelated products stay out", async () => {
  const { names } = await shop(["Methi Khakhra 200g", "Shree Yantra", "Gift Box", "Til Chikki", "कॉटन धोती"]);
  for (const asked of ["kha", "मेथी खा", "khakhra methi", "200 khakra meth", "khak methi", "khakhrs", "methi kahkhra"])
    assert.deepEqual(await names(asked), ["Methi Khakhra 200g"], asked);
  assert.deepEqual(await names("cotton"), ["कॉटन धोती"]);
  for (const asked of ["saree", "ghee", "tel", "methi chikki"]) assert.deepEqual(await names(asked), [], asked);
});

test("exact names come first, then other names, then descriptions and store names", async () => {
  const { names } = await shop(["Ghevar", "Malai Ghewar", { name: "Sweet Box", description: "With घेवर." }, "Rabdi"], {
    name: "Mishri Bhandar",
  });
  assert.deepEqual(await names("ghevar"), ["Ghevar", "Malai Ghewar", "Sweet Box"]);
  assert.deepEqual(await names("mishri rabdi"), ["Rabdi"]);
});

async function allPages(query) {
  const ids = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await search(buyer, { ...query, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test("pages hold every match once", async () => {
  const kinds = ["Papad", "Pappad", "Papad Papadi", "मूंग पापड़", "Udad Paapad", { name: "Tin", description: "papad" }];
  const { city, rows } = await shop(Array.from({ length: 4 }, () => kinds).flat());
  for (const q of ["", "papad", "pappadd", "papadz"]) {
    const whole = (await search(buyer, { q, city, limit: 100 })).items.map(({ id }) => id);
    const paged = await allPages({ q, city, limit: 3 });
    assert.deepEqual(paged, whole, q);
    assert.deepEqual([paged.length, new Set(paged).size], [rows.length, rows.length], q);
  }
});

test("hundreds of matches in names, old descriptions and new descriptions are paged in order", async () => {
  const many = (count, item) => Array.from({ length: count }, () => item);
  const described = { name: "Tin", description: "Roasted masala" };
  const { store, city, rows: oldest } = await shop(many(450, described));
  const named = await stock(hub, store, many(30, "Masala Dal Roasted"));
  await hub.ctx.db.execute(sql`select setval('products_seq_seq', nextval('products_seq_seq') + 5000)`);
  const newest = await stock(hub, store, many(420, described));
  const expected = [named, newest, oldest].flatMap((rows) => rows.map(({ id }) => id).reverse());
  for (const limit of [17, 100]) assert.deepEqual(await allPages({ q: "roasted masala", city, limit }), expected);
});

test("an owner finds their own products across scripts, hidden ones too", async () => {
  const { owner, store } = await shop([
    { name: "खाखरा", hidden: true },
    { name: "Tin", description: "khakhra" },
  ]);
  const { items } = await ok(owner.get(`/stores/${store.id}/products?q=khakra`));
  assert.deepEqual(
    items.map(({ name }) => name),
    ["खाखरा"],
  );
});

test("a renaming, a suspension and an expiry show in the very next search", async () => {
  const { owner, store, city, names } = await shop(["Sukhdi"], { name: "Parshva Sweets" });
  const listed = async () => (await ok(buyer.get(`/stores?city=${city}`))).items.map(({ name }) => name);
  await ok(owner.patch(`/stores/${store.id}`, { name: "Neminath Sweets" }));
  assert.deepEqual([await names("parshva"), await names("neminath")], [[], ["Sukhdi"]]);
  await ok(admin.post(`/admin/stores/${store.id}/suspend`, { reason: "Complaints" }));
  assert.deepEqual([await names("sukhdi"), await names(""), await listed()], [[], [], []]);
  await ok(admin.post(`/admin/stores/${store.id}/restore`));
  assert.deepEqual([await names("sukhdi"), await listed()], [["Sukhdi"], ["Neminath Sweets"]]);
  hub.setTime(store.expiresAt);
  assert.deepEqual([await names("sukhdi"), await names(""), await listed()], [[], [], []]);
});

test("a store that moves or changes its trade is found under its new filters alone", async () => {
  const { owner, store, city } = await shop([{ name: "Tin Box", description: "Kesar" }], { category: "food" });
  await ok(owner.patch(`/stores/${store.id}`, { city: "Navi Mumbai", category: "books" }));
  const count = async (filters) => (await search(buyer, { q: "kesar box ti", ...filters })).items.length;
  const filters = [{ city: "navi MUMBAI", category: "books" }, { city }, { city: "Mumbai" }, { category: "food" }];
  assert.deepEqual(await Promise.all(filters.map(count)), [1, 0, 0, 0]);
});

test("a last word finds only what begins with all its letters", async () => {
  const { names } = await shop(["Methi Mini Khakhra", "Methi Mini Khaman"]);
  assert.deepEqual(await names("methi kham"), ["Methi Mini Khaman"]);
  for (const q of ["methi kha", "methi kh"]) assert.equal((await names(q)).length, 2, q);
});

test("a name in Brahmi, whose letters take two code units each, is saved and found", async () => {
  const name = "Granth Set 𑀦𑀫𑀲𑀓𑀭";
  const { names } = await shop([name]);
  for (const q of ["granth 𑀦", "granth 𑀦𑀫", "granth 𑀦𑀫𑀲𑀓"]) assert.deepEqual(await names(q), [name], q);
});

test("an edit, a hide and a deletion show in the very next search", async () => {
  const { owner, rows, names } = await shop(["Mathri", "Fafda", "Chivda"]);
  await ok(owner.patch(`/products/${rows[0].id}`, { name: "Thepla" }));
  await ok(owner.patch(`/products/${rows[1].id}`, { hidden: true }));
  await ok(owner.delete(`/products/${rows[2].id}`));
  assert.deepEqual(await Promise.all(["mathri", "thepla", "fafda", "chivda"].map(names)), [[], ["Thepla"], [], []]);
});

test("filters take a city by any of its names, and unpaid stores stay out", async () => {
  const { store, rows } = await shop(["Pothi"], { name: "Gyan Pustak", city: "Amdavad", category: "books" });
  await stock(hub, (await openUnpaidStore(hub, { plan, city: "Ahmedabad", category: "books" })).store, ["Pothi"]);
  const filters = { city: " અમદાવાદ ", category: "books" };
  const { items } = await search(buyer, { q: "pothi", ...filters });
  assert.deepEqual(
    items.map(({ id, store }) => [id, store]),
    [[rows[0].id, { id: store.id, name: "Gyan Pustak" }]],
  );
  assert.deepEqual((await search(buyer, { q: "pothi", category: "food" })).items, []);
  for (const query of [filters, { q: "ज्ञान" }])
    assert.deepEqual(
      (await ok(buyer.get(`/stores?${new URLSearchParams(query)}`))).items.map(({ id }) => id),
      [store.id],
    );
});

test("odd queries get a normal reply", async () => {
  await shop(["🙏", "%", "ॐ ऽ", "x".repeat(80)]);
  for (const q of [
    "%",
    "'",
    "&",
    "🙏🙏",
    "\\",
    "a:* | !b",
    "ऽ",
    "ं",
    "்த",
    "𝐀𠀀",
    "h",
    "z ".repeat(100),
    "ﷺ".repeat(80),
  ]) {
    await search(buyer, { q });
    await ok(buyer.get(`/stores?${new URLSearchParams({ q })}`));
  }
  await refused(buyer.get("/market/search?q=a&cursor=nonsense"), 400, "VALIDATION_FAILED");
  await refused(hub.guest.get("/market/search?q=a"), 401, "UNAUTHORIZED");
});

test("insights count by the community's day, and leave out the owner", async () => {
  hub.setTime("2030-03-01T18:00:00Z");
  const { owner, store, rows } = await shop(["Kesar", "Hing", { name: "Unlisted", hidden: true }]);
  const visit = (member, kind, productId?) => ok(member.post(`/stores/${store.id}/visits`, { kind, productId }));
  await visit(buyer, "view");
  await visit(buyer, "view", rows[0].id);
  hub.advance({ minutes: 60 });
  for (const kind of ["view", "view", "contact"]) await visit(buyer, kind, rows[1].id);
  await visit(owner, "view", rows[0].id);
  await visit(buyer, "view", rows[2].id);

  assert.deepEqual(await ok(owner.get(`/stores/${store.id}/insights?days=3`)), {
    views: 4,
    contacts: 1,
    days: [
      { date: "2030-02-28", views: 0, contacts: 0 },
      { date: "2030-03-01", views: 2, contacts: 0 },
      { date: "2030-03-02", views: 2, contacts: 1 },
    ],
    topProducts: [
      { id: rows[1].id, name: "Hing", thumbUrl: null, views: 2, contacts: 1 },
      { id: rows[0].id, name: "Kesar", thumbUrl: null, views: 1, contacts: 0 },
    ],
  });
  await refused(buyer.get(`/stores/${store.id}/insights`), 403, "FORBIDDEN");
});

test("the public page and poster are off until switched on, and keep the owner's text as text", async () => {
  const { owner, store } = await shop(["<i>Mukhwas</i>", { name: "Unlisted", hidden: true }], { name: `"<i>A & B` });
  const paths = [`/shop/${store.id}`, `/shop/${store.id}/poster`];
  async function assertClosed(links = paths) {
    for (const path of links) {
      const { status, headers, body } = await hub.guest.get(path, { "accept-language": "gu-IN" });
      assert.deepEqual([status, headers.get("content-type")], [404, "text/html; charset=utf-8"]);
      assert.match(String(body), /<h1>આ દુકાનનું પેજ ચાલુ નથી/);
    }
  }
  await assertClosed();
  await ok(owner.patch(`/stores/${store.id}`, { shared: true }));
  await assertClosed([paths[0].slice(0, -5), paths[1].slice(0, -2), "/shop/"]);

  const { url } = await ok(owner.get(`/stores/${store.id}/share-link`));
  assert.equal(url, `https://hub.example.org/shop/${store.id}`);
  const [page, poster] = await Promise.all(paths.map(async (path) => String(await ok(hub.guest.get(path)))));
  for (const part of [
    `og:title" content="&quot;&lt;i&gt;A &amp; B"`,
    `og:url" content="${url}"`,
    "&lt;i&gt;Mukhwas",
    "₹120",
    "https://wa.me/919876543210?text=Jai%20Jinendra!%20Is%20%3Ci%3EMukhwas",
  ])
    assert.ok(page.includes(part), part);
  assert.ok(poster.includes(`alt="${url}"`));
  assert.doesNotMatch(page + poster, /<i>|Unlisted/);

  await ok(admin.post(`/admin/stores/${store.id}/suspend`, { reason: "Complaints" }));
  await assertClosed();
});
