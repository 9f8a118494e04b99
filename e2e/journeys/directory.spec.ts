import { ok } from "../../backend/tests/support/api";
import { PDF, STHANAK, VIHAAR } from "../../backend/tests/support/directory";
import { choose, expect, fill, fillDate, openTab, pickFiles, press, shown, test } from "../support/fixtures";

test("acceptance check 7: a listing appears once an admin verifies it", async ({ hub, openApp }) => {
  const [admin, doctor] = [await hub.admin(), await hub.join({ name: "Asha Mehta" })];
  const page = await openApp(doctor, "directory");
  await press(page, "Submit my listing");
  await choose(page, "Doctor");
  await fill(page, { Qualification: "MBBS", "Registration number": "RMC-1", "Phone number": "98765 43210" });
  await pickFiles(page, "Choose a file", { name: "degree.pdf", mimeType: "application/pdf", buffer: PDF });
  await expect(shown(page, "degree.pdf")).toBeVisible();
  await press(page, "Submit for verification");
  await expect(shown(page, "Waiting for verification")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "No verified professionals")).toBeVisible();

  const desk = await openApp(admin, "admin/professionals");
  await press(desk, /Asha Mehta/);
  await expect(shown(desk, "RMC-1")).toBeVisible();
  await ok(doctor.put("/me/professional", { ...(await ok(doctor.get("/me/professional"))), regNo: "RMC-2" }));
  await press(desk, "Verify");
  await expect(shown(desk, "RMC-2")).toBeVisible();
  await press(desk, "I have checked it again");
  await press(desk, "Verify");
  await expect(page.getByRole("button", { name: /Asha Mehta.*Verified/ })).toBeVisible();
});

test("acceptance check 11: an opened arti reads offline, and Sthanaks are still found", async ({ hub, openApp }) => {
  const admin = await hub.admin();
  await ok(admin.post("/admin/sthanaks", STHANAK));
  await ok(admin.post("/admin/sthanaks", { ...STHANAK, name: "Shanti Sadan", city: "Surat" }));
  const page = await openApp(await hub.join(), "directory");
  await choose(page, "Sthanaks");
  await expect(shown(page, "Shanti Sadan")).toBeVisible();
  await openTab(page, "Dharma");
  await choose(page, "Artis");
  await press(page, /Panch Parmeshthi Arti/);
  const verse = shown(page, "Iha vidhi mangala arati kije");
  await expect(verse).toBeVisible();
  await press(page, "Larger text");
  await press(page, "Back");

  await page.context().setOffline(true);
  await press(page, /Panch Parmeshthi Arti/);
  await expect(verse).toBeVisible();
  await expect(shown(page, "Showing saved data")).toBeVisible();
  const reader = page.url();
  await press(page, "Back");
  await openTab(page, "Directory");
  await fill(page, { "Search by name or city": "mahaveer jaypur" });
  await expect(page.getByText("Shanti Sadan")).toBeHidden();
  await expect(shown(page, "Mahavir Bhavan")).toBeVisible();

  // A restart that gets the app's files, but no text from the server.
  await page.context().route(`${hub.url}/content/*`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto(reader);
  await expect(verse).toHaveCSS("font-size", "22px");
  await expect(shown(page, "Showing saved data")).toBeVisible();
});

test("acceptance check 12: a follower is notified of a new place", async ({ hub, openApp }) => {
  const admin = await hub.admin();
  hub.setTime("2027-01-06T04:00:00Z");
  await ok(admin.post("/admin/vihaar", VIHAAR));
  const page = await openApp(await hub.join(), "directory");
  await page.evaluate(`window.Notification = class {
    static permission = "denied";
    constructor(title, { body }) { window.notified = body; }
  }`);
  await press(page, "Vihaar updates");
  await press(page, /^Follow/);
  await expect(shown(page, "Following still works")).toBeVisible();
  await page.evaluate(`Notification.permission = "granted"`);

  hub.advance({ minutes: 5 });
  const desk = await openApp(admin, "admin/vihaar");
  await press(desk, /Test Muni/);
  await fill(desk, { "Current place": "Ajmer" });
  await fillDate(desk, "Until (optional)", "2027-01-01");
  await press(desk, "Save");
  await expect(shown(desk, "cannot be before the start")).toBeVisible();
  await fillDate(desk, "Until (optional)", "2027-01-09");
  await press(desk, "Save");

  const news = `${VIHAAR.title}: now at Ajmer`;
  await expect(page.getByRole("button", { name: news })).toBeVisible();
  await expect.poll(() => page.evaluate("window.notified")).toBe(news);
  await expect(shown(page, "Staying at Ajmer")).toBeVisible();
  await expect(shown(page, "Updated 6 Jan 2027, 9:35 AM")).toBeVisible();
});

test("the Anupurvi is recited by taps, and a quote is kept and shared", async ({ hub, openApp }) => {
  const page = await openApp(await hub.join(), "dharma");
  await choose(page, "Anupurvis");
  await press(page, /Navkar Anupurvi/);
  await press(page, "Next number");
  await expect(shown(page, "Namo Siddhanam")).toBeVisible();
  await press(page, "Next table");
  await choose(page, "Row 1, column 3: 4");
  await expect(shown(page, "Namo Uvajjhayanam")).toBeVisible();
  await press(page, "Back");

  await choose(page, "Quotes");
  await press(page, /Souls help one another/);
  await press(page, "Add to favourites");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share as image")]);
  expect(download.suggestedFilename()).toBe("quote.png");
  await press(page, "Back");
  await page.getByRole("switch", { name: "Only my favourites" }).click();
  await expect(page.getByText("Humility is the root")).toBeHidden();
  await expect(shown(page, "Souls help one another")).toBeVisible();
});
