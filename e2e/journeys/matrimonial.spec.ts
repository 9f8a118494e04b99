import { ok } from "../../backend/tests/support/api";
import { candidate } from "../../backend/tests/support/matrimonial";
import { addPhotos, answer, choose, expect, fill, fillDate, openTab, press, shown, test } from "../support/fixtures";

test("acceptance check 8: both phones show after an accepted interest, and not before", async ({ hub, openApp }) => {
  const admin = await hub.admin();
  const a = await openApp(
    await candidate(hub, admin, { gender: "male", occupation: "Engineer", contactPhone: "98290 22222" }),
    "matrimonial",
  );
  const b = await openApp(await candidate(hub, admin), "matrimonial");

  await candidate(hub, admin, { occupation: "Surgeon", dob: "1960-01-01" });
  async function filterAges(chip, ages) {
    await press(a, chip);
    await fill(a, ages);
    await press(a, "Show profiles");
  }
  await filterAges("Any age", { "From age": "60" });
  await expect(a.getByRole("button", { name: /Surgeon|Auditor/ })).toHaveText([/Surgeon/]);
  await filterAges("Age 60 and over", { "From age": "59", "To age": "21" });
  await expect(shown(a, "Age 21 to 59")).toBeVisible();
  await expect(a.getByRole("button", { name: /Surgeon|Auditor/ })).toHaveText([/Auditor/]);

  await press(a, /Auditor/);
  await press(a, "Send interest");
  await answer(a, "Send interest");
  await expect(shown(a, "We will tell you when they answer")).toBeVisible();
  await choose(b, "Received (1)");
  await press(b, /Engineer/);
  await expect(shown(b, "They have sent you an interest")).toBeVisible();
  for (const page of [a, b]) await expect(page.getByText("98290")).toHaveCount(0);

  await press(b, "Accept");
  await answer(b, "Accept");
  await expect(shown(b, "+91 98290 22222")).toBeVisible();
  await expect(shown(a, "+91 98290 11111")).toBeVisible();

  // Once the member's own profile is saved on the device, the other one would have been too.
  const saved = () => b.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain("Auditor");
  expect(await saved()).not.toMatch(/Engineer|9829022222/);

  await press(a, "Block");
  await answer(a, "Block");
  await expect(shown(a, "No profile fits")).toBeVisible();
});

test("acceptance check 9: age 17 is refused, and an adult's profile goes to an admin", async ({ hub, openApp }) => {
  const member = await hub.join();
  const page = await openApp(member);
  await openTab(page, "Me");
  await press(page, "Matrimonial");
  await press(page, "Create a profile");
  await choose(page, "Female");
  await choose(page, "Sthanakvasi");
  const seventeen = new Date(Date.now() - 17.5 * 365 * 24 * 3600 * 1000).toISOString().slice(0, 10);
  await fillDate(page, "Date of birth", seventeen);
  await fill(page, {
    "Height: feet": "5",
    "Height: inches": "3",
    Education: "MBA",
    Occupation: "Teacher",
    City: "Surat",
    "Contact phone": "98290 11111",
  });
  await addPhotos(page);
  await press(page, "Send for approval");
  await expect(shown(page, "The minimum age is 18.")).toBeVisible();
  expect((await member.get("/me/matrimonial")).status).toBe(404);

  await fillDate(page, "Date of birth", "1999-4-2");
  await press(page, "Send for approval");
  await expect(shown(page, "Waiting for approval")).toBeVisible();

  const desk = await openApp(await hub.admin(), "admin/matrimonial");
  await press(desk, /Teacher/);
  await expect(shown(desk, "5 ft 3 in (160 cm)")).toBeVisible();
  await ok(member.put("/me/matrimonial", { ...(await ok(member.get("/me/matrimonial"))), about: "Added later" }));
  await press(desk, "Approve");
  await expect(shown(desk, "Added later")).toBeVisible();
  await press(desk, "I have looked at it again");
  await press(desk, "Approve");
  await expect(shown(desk, "No profile is waiting")).toBeVisible();
  await expect(shown(page, "No profiles yet")).toBeVisible();
});

test("saving a profile leaves an untouched height as it is", async ({ hub, openApp }) => {
  const member = await candidate(hub, await hub.admin(), { heightCm: 161 });
  const page = await openApp(member, "matrimonial/edit");
  await fill(page, { Occupation: "Architect" });
  await press(page, "Save");
  await expect.poll(() => ok(member.get("/me/matrimonial"))).toMatchObject({ occupation: "Architect", heightCm: 161 });
});
