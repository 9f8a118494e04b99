import { ok, photo } from "../../backend/tests/support/api";
import { commentOn, publish, report } from "../../backend/tests/support/feed";
import { field, press } from "../support/fixtures";
import { tour } from "../support/tour";

const LONG_NAME = "Shantilal Chandanmal Ranka-Bhandari (Beawarwale)";
const NOTICE = "पर्युषण पर्व के आठों दिन सुबह 9 बजे स्थानक में प्रवचन होगा और शाम को प्रतिक्रमण। सभी परिवार सहित पधारें। ".repeat(5);

const photosBy = (member, grounds) =>
  Promise.all(grounds.map(async (ground) => member.upload("post", await photo(800, 600, ground))));

tour("Feed", async (hub) => {
  const admin = await hub.admin();
  const author = await hub.join({ name: LONG_NAME });
  const member = await hub.join({ name: "હંસાબેન શાહ" });
  const blocked = await hub.join({ name: "रमेश कुमार जैन" });
  await ok(member.post("/blocks", { memberId: blocked.id }));

  const advert = await publish(blocked, "Buy my miracle cure", await photosBy(blocked, ["#9c7b6e"]));
  for (const reporter of [admin, author, await hub.join()]) await report(reporter, "post", advert.id, "A false claim");
  await publish(author, NOTICE);
  await publish(member, "https://example.org/a-very-long-link-that-has-no-spaces-in-it-at-all/and-goes-on");
  const photos = await photosBy(author, ["#e8a33d", "#5b8c5a", "#b8401c"]);
  const post = await publish(author, "Photos of Sunday's seva at the gaushala. Thank you all!", photos);
  await ok(member.post(`/posts/${post.id}/like`));
  await commentOn(member, post, "ખૂબ ખૂબ અનુમોદના! આવતા રવિવારે અમે પણ આવીશું.");
  await report(member, "comment", (await commentOn(author, post, "Do come by eight.")).id);

  const openOptions = (page, t) => press(page, t("feed.post.options", { name: LONG_NAME }));
  const chooseOption = (key) => (page, t) => openOptions(page, t).then(() => press(page, t(key, { name: LONG_NAME })));
  async function postFirst(page, t) {
    await field(page, t("feed.composer.body")).fill("Jai Jinendra");
    await press(page, new RegExp(`^${t("feed.composer.publish")}$`));
    await page.getByRole("dialog").waitFor();
  }

  return [
    { name: "posts", member, path: "feed" },
    { name: "options", member, path: "feed", act: openOptions },
    { name: "report", member, path: "feed", act: chooseOption("feed.report.button") },
    { name: "photo", member, path: "feed", act: (page, t) => press(page, t("feed.photo.open", { number: 2 })) },
    { name: "post", member, path: `posts/${post.id}` },
    { name: "composer", member, path: "new-post" },
    { name: "guidelines", member, path: "new-post", act: postFirst },
    { name: "blocks", member, path: "blocked" },
    { name: "reports", member: admin, path: "admin/reports" },
  ];
});
