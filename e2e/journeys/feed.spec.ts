import { photo } from "../../backend/tests/support/api";
import { allItems, publish, report } from "../../backend/tests/support/feed";
import { addPhotos, answer, expect, field, fill, openTab, pickFiles, press, shown, test } from "../support/fixtures";

const BODY = "What would you like to share?";

const pressExactly = (scope, name) => scope.getByRole("button", { name, exact: true }).first().click();
const bylines = (page) => page.getByRole("button", { name: /^Options for the post/ });

async function writePost(page, body) {
  await press(page, "Write a post");
  await fill(page, { [BODY]: body });
}

async function postAndAccept(page) {
  await pressExactly(page, "Post");
  await answer(page, "Accept and post");
}

test("acceptance check 2: a post with 2 photos fills the empty feed and earns 5, and arrives live elsewhere", async ({
  hub,
  openApp,
}) => {
  const asha = await hub.join({ name: "Asha Shah" });
  const [page, other] = await Promise.all([openApp(asha), openApp(await hub.join({ name: "Ravi Mehta" }))]);
  for (const screen of [page, other]) await expect(shown(screen, "No posts yet — be the first")).toBeVisible();

  await writePost(page, "Paryushan begins on Monday");
  await addPhotos(page);
  await pickFiles(page, "Choose photo", { name: "2.jpg", mimeType: "image/jpeg", buffer: await photo(2400, 1600) });
  await expect(page.getByRole("button", { name: "Remove photo 2" })).toBeVisible();
  await postAndAccept(page);
  await expect(bylines(page)).toHaveCount(1);
  await expect(shown(page, "Paryushan begins on Monday")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Open photo/ })).toHaveCount(2);
  expect(await asha.points()).toBe(55);

  await expect(shown(other, "Paryushan begins on Monday")).toBeVisible();
  await press(other, "Open photo 2");
  await expect(other.getByRole("img", { name: "Photo 2 of 2" })).toHaveJSProperty("naturalWidth", 1600);
  await answer(other, "Close");
  await other.getByRole("button", { name: "Like this post" }).dblclick({ delay: 80 });
  await pressExactly(other, "Comment");
  await fill(other, { "Your comment": "We will come" });
  await pressExactly(other, "Send");
  await expect(field(other, "Your comment")).toHaveValue("");
  await expect(shown(other, "We will come")).toBeVisible();
  await press(other, "Back");
  await expect(other.getByRole("button", { name: "1 comment" })).toBeVisible();
  await expect(other.getByRole("button", { name: "Take your like back: 1 like" })).toBeVisible();
});

test("acceptance check 3: a fourth post publishes and earns nothing, and new posts wait for a reader", async ({
  hub,
  openApp,
}) => {
  const [asha, ravi] = [await hub.join(), await hub.join()];
  for (let count = 1; count <= 3; count++) await publish(asha, `Mine ${count}`);
  for (let count = 1; count <= 22; count++) await publish(ravi, `Theirs ${count}`);
  const page = await openApp(asha);

  await expect(shown(page, "Theirs 22")).toBeVisible();
  await shown(page, "Theirs 15").evaluate((post) => post.scrollIntoView({ block: "center" }));
  await expect(shown(page, "Theirs 22")).not.toBeInViewport();
  await expect(async () => {
    await publish(ravi, "Just now");
    await expect(page.getByRole("button", { name: "Show new posts" })).toBeVisible({ timeout: 2000 });
  }).toPass();
  const place = await shown(page, "Theirs 15").boundingBox();
  await publish(ravi, "And another");
  await page.getByRole("button", { name: "Write a post" }).click();
  await press(page, "Back");
  await page.waitForLoadState("networkidle");
  expect(await shown(page, "Theirs 15").boundingBox()).toEqual(place);
  await press(page, "Show new posts");
  await expect(shown(page, "And another")).toBeInViewport();

  await writePost(page, "My fourth today");
  await postAndAccept(page);
  await expect(field(page, BODY)).toBeHidden();
  await expect(shown(page, "My fourth today")).toBeInViewport();
  expect(await asha.points()).toBe(65);
});

test("acceptance check 4: three members' reports move a post from the feed to the admin queue", async ({
  hub,
  openApp,
}) => {
  const post = await publish(await hub.join({ name: "Loud Member" }), "Buy my miracle cure");
  await report(await hub.join(), "post", post.id, "A false claim");
  await report(await hub.join(), "post", post.id, "Not for this community");
  const page = await openApp(await hub.join());
  await press(page, "Options for the post by Loud Member");
  await pressExactly(page, "Report");
  await fill(page, { "What is wrong?": "An advertisement" });
  await answer(page, "Send report");
  await expect(shown(page, "No posts yet — be the first")).toBeVisible();

  const desk = await openApp(await hub.admin(), "admin/reports");
  for (const text of ["Buy my miracle cure", "Hidden until you decide", "3 reports", "An advertisement"])
    await expect(shown(desk, text)).toBeVisible();
  await pressExactly(desk, "Dismiss");
  await answer(desk, "Dismiss");
  await expect(shown(desk, "No reports are waiting")).toBeVisible();

  await openTab(page, "Me");
  await openTab(page, "Feed");
  await press(page, "Options for the post by Loud Member");
  await press(page, "Block Loud Member");
  await answer(page, "Block");
  await expect(shown(page, "No posts yet — be the first")).toBeVisible();
  await openTab(page, "Me");
  await press(page, "Settings");
  await press(page, "Blocked members");
  await press(page, "Unblock Loud Member");
  await expect(shown(page, "You have blocked nobody")).toBeVisible();
  await press(page, "Back");
  await press(page, "Back");
  await openTab(page, "Feed");
  await expect(shown(page, "Buy my miracle cure")).toBeVisible();
});

test("a draft outlives a failed upload, a lost reply and restarts, posts once, and then reads offline", async ({
  hub,
  openApp,
}) => {
  const asha = await hub.join();
  const page = await openApp(asha);
  await writePost(page, "x".repeat(2001));
  await pressExactly(page, "Post");
  await expect(shown(page, "Use at most 2000 characters.")).toBeVisible();

  await fill(page, { [BODY]: "From the train" });
  await addPhotos(page);
  await page.route("**/media", (route) => route.abort(), { times: 1 });
  await postAndAccept(page);
  await expect(shown(page, "Can't reach the server")).toBeVisible();

  await page.goto("new-post");
  await expect(field(page, BODY)).toHaveValue("From the train");
  await page.route(`${hub.url}/posts`, async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    return route.abort();
  });
  await pressExactly(page, "Post");
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });

  await page.goto("new-post");
  await expect(field(page, BODY)).toHaveValue("From the train");
  await pressExactly(page, "Post");
  await expect(bylines(page)).toHaveCount(1);
  expect(await allItems(asha, "/posts")).toMatchObject([{ body: "From the train", imageUrls: [expect.any(String)] }]);
  expect(await asha.points()).toBe(55);
  await press(page, "Write a post");
  await expect(field(page, BODY)).toHaveValue("");
  await press(page, "Back");

  await page.context().setOffline(true);
  await expect(shown(page, "Showing saved data")).toBeVisible();
  await expect(shown(page, "From the train")).toBeVisible();
  await expect(page.getByRole("button", { name: "Write a post" })).toBeDisabled();
});
