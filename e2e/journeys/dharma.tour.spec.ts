import { ok } from "../../backend/tests/support/api";
import { choose, press } from "../support/fixtures";
import { tour } from "../support/tour";

tour("Dharma", async (hub) => {
  const member = await hub.admin();
  const first = async (path) => (await ok(member.get(path))).items[0].id;
  const arti = await first("/content?kind=arti&language=hi");
  const quote = await first("/quotes?language=en");
  await ok(member.post(`/quotes/${quote}/favourite`));

  return [
    { name: "texts", member, path: "dharma" },
    { name: "language", member, path: "dharma", act: (page) => press(page, /▾/) },
    { name: "reader", member, path: `texts/${arti}` },
    { name: "anupurvi", member, path: `texts/${await first("/content?kind=anupurvi&language=en")}` },
    { name: "quotes", member, path: "dharma", act: (page, t) => choose(page, t("directory.quotes.title")) },
    { name: "quote", member, path: `quotes/${quote}` },
    { name: "text-list", member, path: "admin/texts" },
    { name: "text-editor", member, path: `admin/texts/edit/${arti}` },
    { name: "quote-list", member, path: "admin/quotes" },
    { name: "quote-editor", member, path: `admin/quotes/edit/${quote}` },
  ];
});
