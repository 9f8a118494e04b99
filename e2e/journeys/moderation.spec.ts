import { ok } from "../../backend/tests/support/api";
import { allItems, commentOn, feedHas, publish, report } from "../../backend/tests/support/feed";
import { answer, expect, field, fill, press, shown, test } from "../support/fixtures";

test("an admin suspends and restores an author, then removes the post and its points", async ({ hub, openApp }) => {
  const [author, reader] = [await hub.join({ name: "Loud Member" }), await hub.join()];
  const post = await publish(author, "Buy my miracle cure");
  await report(reader, "post", post.id, "A false claim");
  const desk = await openApp(await hub.admin(), "admin/reports");

  await press(desk, "Suspend member");
  await fill(desk, { Reason: "Repeated advertising" });
  await desk.route("**/suspend", (route) => route.fulfill({ status: 502 }), { times: 1 });
  await answer(desk, "Suspend");
  await expect(desk.getByRole("dialog").getByRole("alert")).toBeVisible();
  await expect(field(desk, "Reason")).toHaveValue("Repeated advertising");
  await answer(desk, "Suspend");
  await expect(shown(desk, "Member suspended")).toBeVisible();
  expect(await feedHas(reader, post)).toBe(false);
  await press(desk, "Restore member");
  await fill(desk, { Reason: "Has apologised" });
  await answer(desk, "Restore");
  await expect(desk.getByRole("button", { name: "Suspend member" })).toBeVisible();
  expect(await feedHas(reader, post)).toBe(true);

  await press(desk, "Remove");
  await fill(desk, { "Reason (its owner will read this)": "No advertisements" });
  await answer(desk, "Remove");
  await expect(shown(desk, "No reports are waiting")).toBeVisible();
  expect(await feedHas(reader, post)).toBe(false);
  const restored = await hub.join(author.identifier);
  expect(await restored.points()).toBe(50);
  expect((await ok(restored.get("/me/notifications"))).items).toContainEqual(
    expect.objectContaining({ type: "post.removed", data: expect.objectContaining({ reason: "No advertisements" }) }),
  );
});

test("a member deletes their own comment and post, and keeps the points", async ({ hub, openApp }) => {
  const asha = await hub.join({ name: "Asha Shah" });
  await publish(asha, "This one stays");
  const post = await publish(asha, "Posted by mistake");
  await commentOn(asha, post, "Please ignore");
  const page = await openApp(asha, `posts/${post.id}`);

  await press(page, "Options for the comment by Asha Shah");
  await press(page, "Delete comment");
  await answer(page, "Delete");
  await expect(shown(page, "No comments yet")).toBeVisible();

  await press(page, "Options for the post by Asha Shah");
  await press(page, "Delete post");
  await answer(page, "Delete");
  await expect(shown(page, "This one stays")).toBeVisible();
  await expect(page.getByText("Posted by mistake")).toHaveCount(0);
  expect(await allItems(asha, "/posts")).toMatchObject([{ body: "This one stays" }]);
  expect(await asha.points()).toBe(62);
});
