import { ok } from "../../backend/tests/support/api";
import { PDF, STHANAK, submitListing, VIHAAR } from "../../backend/tests/support/directory";
import {
  addPhotos,
  answer,
  choose,
  expect,
  field,
  fill,
  fillDate,
  openTab,
  pickFiles,
  press,
  shown,
  test,
} from "../support/fixtures";

test("acceptance check 7: a listing appears once an admin verifies it", async ({ hub, openApp }) => {
  const [admin, doctor] = [await hub.admin(), await hub.join({ name: "Asha Mehta" })];
  const page = await openApp(doctor, "directory");
  await press(page, "Submit my listing");
  await choose(page, "Doctor");
  await fill(page, { Qualification: "MBBS", "Registration number": "RMC-1", "Phone number": "98765 43210" });
  await pickFiles(page, "Choose a file", { name: "degree.pdf", mimeType: "application/pdf", buffer: PDF });
  await expect(shown(page, "degree.pdf")).toBeVisible();
  await press(page, "Submit for verification");
  await expect(shown(page, /^Waiting$/)).toBeVisible();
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

test("a rejected listing shows the admin's reason, and is mended and resubmitted", async ({ hub, openApp }) => {
  const [admin, doctor] = [await hub.admin(), await hub.join({ name: "Asha Mehta" })];
  const { id } = await submitListing(doctor);
  const desk = await openApp(admin, `admin/professionals/${id}`);
  await press(desk, "Reject");
  await fill(desk, { Reason: "The number is not the certificate's" });
  await answer(desk, "Reject");
  await expect(shown(desk, "Listing rejected")).toBeVisible();

  const page = await openApp(doctor, "my-listing");
  await press(page, "Edit and resubmit");
  await fill(page, { "Registration number": "RMC-2002" });
  await expect(shown(page, "The admin's reason: The number is not the certificate's")).toBeVisible();
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Submit for verification");
  await expect(shown(page, /^Waiting$/)).toBeVisible();
  expect((await ok(admin.get("/admin/professionals"))).items).toMatchObject([
    { id, regNo: "RMC-2002", rejectReason: null },
  ]);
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
  await choose(page, "Vihaar");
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

  await page.goto("notification-settings");
  const alerts = page.getByRole("switch", { name: "Vihaar changes" });
  await alerts.click();
  await expect(alerts).not.toBeChecked();
  await page.goto("vihaar");
  await expect(shown(page, "Vihaar alerts are off")).toBeVisible();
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
  await expect(shown(page, "Souls help one another")).toBeVisible();
  await expect(page.getByText("जीव एक-दूसरे का उपकार")).toBeHidden();
  await press(page, "Show all languages");
  await expect(shown(page, "जीव एक-दूसरे का उपकार")).toBeVisible();
  await press(page, /Souls help one another/);
  await press(page, "Add to favourites");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share as image")]);
  expect(download.suggestedFilename()).toBe("quote.png");
  await press(page, "Back");
  await page.getByRole("switch", { name: "Only my favourites" }).click();
  await expect(page.getByText("Humility is the root")).toBeHidden();
  await expect(shown(page, "Souls help one another")).toBeVisible();
});

test("an admin adds, edits and deletes a text, and adds and edits a quote", async ({ hub, openApp }) => {
  const admin = await hub.admin();
  const desk = await openApp(admin, "admin/texts");
  await press(desk, "Add a text");
  await choose(desk, "Paths");
  await fill(desk, { Title: "Evening reading", Text: "First line\nSecond line" });
  await press(desk, "Save");
  await press(desk, /Evening reading/);
  await expect(field(desk, "Text")).toHaveValue("First line\nSecond line");
  await fill(desk, { Title: "Morning reading", "Source (optional)": "Our Sthanak" });
  await press(desk, "Save");
  await press(desk, /Morning reading/);
  expect((await ok(admin.get("/content?kind=path&language=en"))).items).toContainEqual(
    expect.objectContaining({ title: "Morning reading", body: "First line\nSecond line", source: "Our Sthanak" }),
  );
  await press(desk, "Delete");
  await answer(desk, "Delete");
  await expect(desk.getByRole("button", { name: "Add a text" })).toBeVisible();
  await expect(desk.getByText("Morning reading")).toHaveCount(0);

  await desk.goto("admin/quotes");
  await press(desk, "Add a quote");
  await fill(desk, { Quote: "Live and let live" });
  await addPhotos(desk);
  await press(desk, "Save");
  await press(desk, /Live and let live/);
  await fill(desk, { "Source (optional)": "A saying" });
  await press(desk, "Save");
  await expect(desk.getByRole("button", { name: /Live and let live.*A saying/ })).toBeVisible();
  expect((await ok(admin.get("/quotes"))).items).toContainEqual(
    expect.objectContaining({ text: "Live and let live", source: "A saying", imageUrl: expect.any(String) }),
  );
});
