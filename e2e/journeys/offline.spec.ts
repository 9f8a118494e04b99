import { ok } from "../../backend/tests/support/api";
import { STHANAK, submitListing } from "../../backend/tests/support/directory";
import { publish } from "../../backend/tests/support/feed";
import { addBenefit, redeem } from "../../backend/tests/support/points";
import { choose, expect, openTab, press, shown } from "../support/fixtures";
import { test, workerInstalled } from "../support/gateway";

const SAVED = "Showing saved data";
const TEXT = { kind: "knowledge", title: "A first vow", body: "Harm no living being." };

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const writeButton = (page) => page.getByRole("button", { name: "Write a post" });

/** The first thing that the server says on a socket is that it is ready. */
const socketReady = (page) =>
  new Promise((resolve) => page.on("websocket", (socket) => socket.on("framereceived", resolve)));

/** A member with something to save on each screen, and the walk that looks at all of it, ending on the feed. */
async function furnish(hub) {
  const admin = await hub.admin();
  const member = await hub.join({ name: "Asha Shah" });
  await publish(admin, "Paryushan begins on Monday", [await admin.upload("post")]);
  const listing = await submitListing(await hub.join({ name: "Kavita Mehta" }));
  await ok(admin.post(`/admin/professionals/${listing.id}/verify`));
  await ok(admin.post("/admin/sthanaks", STHANAK));
  await ok(admin.post("/admin/content", TEXT));
  const benefit = await addBenefit(admin, { pointsCost: 0 });
  const { code } = await ok(redeem(member, benefit));

  async function walk(page, ...everywhere) {
    async function see(words) {
      for (const text of [words, ...everywhere]) await expect(shown(page, text)).toBeVisible();
    }
    await see("Paryushan begins on Monday");
    await expect(page.locator("img[src*=_thumb]").first()).toHaveJSProperty("naturalWidth", 64);
    await openTab(page, "Directory");
    await see("Kavita Mehta");
    await choose(page, "Sthanaks");
    await see(STHANAK.name);
    await openTab(page, "Dharma");
    await press(page, TEXT.title);
    await see(TEXT.body);
    await press(page, "Back");
    await openTab(page, "Me");
    await see(member.member.card.memberNo);
    await press(page, benefit.title);
    await see(new RegExp(code.match(/\w/g).join("\\W?")));
    await press(page, "Back");
    await openTab(page, "Feed");
  }
  return { admin, member, walk };
}

test("a cold start shows what was saved whichever way the server is out of reach, and catches up after", async ({
  hub,
  gateway,
  openApp,
}) => {
  const { admin, member, walk } = await furnish(hub);
  const page = await openApp(member, "feed", gateway.options);
  await workerInstalled(page);
  // Pictures are saved once the worker serves the page.
  await page.reload();
  await walk(page);
  await expect.poll(() => stored(page)).toMatch(/Kavita Mehta/);

  const context = page.context();
  for (const fault of ["offline", "hanging", "refusing", "bad gateway"])
    await test.step(fault, async () => {
      await page.goto("about:blank");
      await (fault === "offline" ? context.setOffline(true) : gateway.fail(fault));
      await publish(admin, `Missed while ${fault}`);
      await page.goto("feed");
      await walk(page, SAVED);
      // A server that hangs counts as gone only once a request has timed out.
      if (fault !== "hanging") {
        await expect(writeButton(page)).toBeDisabled();
        await expect(shown(page, "once the app is connected again")).toBeVisible();
      }

      const reconnected = fault !== "hanging" && socketReady(page);
      await (fault === "offline" ? context.setOffline(false) : gateway.recover());
      await expect(shown(page, `Missed while ${fault}`)).toBeVisible();
      await expect(shown(page, SAVED)).toBeHidden();
      await expect(writeButton(page)).toBeEnabled();
      if (!reconnected) return;
      await reconnected;
      await publish(admin, `Live after ${fault}`);
      await expect(shown(page, `Live after ${fault}`)).toBeVisible();
    });

  await test.step("an idle app notices that the server has gone", async () => {
    gateway.fail("refusing");
    await expect(writeButton(page)).toBeDisabled();
  });

  await test.step("signing out, even now, leaves nothing of the member's behind", async () => {
    await page.goto("settings");
    await press(page, "Sign out");
    await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
    await expect.poll(() => page.evaluate(() => caches.has("pictures"))).toBe(false);
    gateway.recover();
    await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
    await expect.poll(() => stored(page)).toContain("/community");
    expect(await stored(page)).not.toMatch(/Asha|Paryushan|Kavita|Mahavir|Harm no|Samayik|Token/);
  });
});

test("a socket that goes silent is replaced and what it missed is shown, while a quiet one is kept", async ({
  hub,
  openApp,
}) => {
  const admin = await hub.admin();
  const page = await openApp(await hub.join(), "about:blank");
  const lines = [];
  await page.context().routeWebSocket(/\/ws$/, (socket) => {
    const line = { heard: [], isSilent: false };
    lines.push(line);
    socket.connectToServer().onMessage((message) => {
      if (line.isSilent) return;
      socket.send(message);
      line.heard.push(JSON.parse(String(message)).type);
    });
  });
  await page.clock.install();
  await page.goto("feed");
  const count = (type) => lines[0]?.heard.filter((heard) => heard === type).length;
  await expect.poll(() => count("ready")).toBe(1);
  for (const pongs of [1, 2, 3]) {
    await page.clock.fastForward(30_000);
    await expect.poll(() => count("pong")).toBe(pongs);
    // The post follows the pong, so the app has read both.
    await publish(admin, `Heard after pong ${pongs}`);
    await expect(shown(page, `Heard after pong ${pongs}`)).toBeVisible();
  }
  expect(lines).toHaveLength(1);

  lines[0].isSilent = true;
  await publish(admin, "Sent into silence");
  await page.clock.fastForward(30_000);
  await page.clock.fastForward(30_000);
  await expect(shown(page, "Sent into silence")).toBeVisible();
  expect(lines).toHaveLength(2);
});
