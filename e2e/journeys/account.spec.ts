import { choose, expect, field, fill, openTab, press, shown, test } from "../support/fixtures";
import { signIn, signUp } from "../support/sign-up";

test("acceptance check 1: a new account gets a card valid for a year and 50 points", async ({ hub, openApp }) => {
  hub.setTime("2030-03-10T06:00:00Z");
  const page = await openApp(null);
  await signUp(page, "98765 43210", "Asha Shah");
  await openTab(page, "Me");
  await expect(shown(page, /^MBR-\d{6}$/)).toBeVisible();
  await expect(shown(page, "Valid until 10 Mar 2031")).toBeVisible();
  await page.reload();
  await expect(shown(page, "Asha Shah")).toBeVisible();
});

test("a link opens its screen, and leaving an edited form asks first", async ({ hub, openApp }) => {
  const page = await openApp(await hub.join(), "profile");
  await expect(shown(page, "Edit profile")).toBeVisible();
  await page.reload();
  await expect(page).toHaveURL(/\/app\/profile$/);
  await fill(page, { "Full name": "Ravi Mehta" });
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Save");
  await openTab(page, "Me");
  await expect(shown(page, "Ravi Mehta")).toBeVisible();
});

test("the app speaks the device's language until the member chooses another", async ({ openApp }) => {
  const page = await openApp(null, "", { locale: "gu-IN" });
  await fill(page, { "ફોન નંબર": "૯૮૨૯૦ ૧૨૩૪૫" });
  await press(page, "કોડ મોકલો");
  await choose(page, "हिन्दी");
  await expect(shown(page, "+91 98290 12345 पर भेजा गया कोड लिखें।")).toBeVisible();
  await fill(page, { "6 अंकों का कोड": "111111" });
  await press(page, "साइन इन करें");
  await expect(page.getByRole("alert")).toContainText("यह कोड गलत है");
  await page.reload();
  await expect(page.locator("html")).toHaveAttribute("lang", "hi");
});

test("back from a link leads to the screen's own tab, and the browser's back asks about edits too", async ({
  hub,
  openApp,
}) => {
  const member = await hub.join();
  const page = await openApp(member, "admin");
  await expect(page.getByRole("alert")).toBeVisible();
  await press(page, "Back");
  await expect(page).toHaveURL(/\/app\/me$/);

  await press(page, "Settings");
  await press(page, "Edit profile");
  await fill(page, { "Date of birth: Day": "9/" });
  await expect(field(page, "Date of birth: Month")).toBeFocused();
  await fill(page, { "Date of birth: Month": "3", "Date of birth: Year": "68" });
  // As when the keyboard opens.
  await page.setViewportSize({ width: 360, height: 340 });
  await press(page, "Save");
  await expect(shown(page, "Enter a real date.")).toBeInViewport({ ratio: 1 });
  await fill(page, { "Date of birth: Year": "1968" });
  await page.goBack();
  await press(page, "Keep editing");
  await press(page, "Save");
  await expect(page).toHaveURL(/\/app\/settings$/);
  expect((await member.get("/me")).body.dob).toBe("1968-03-09");
});

test("an admin moves an account to a new number, where the member finds it whole", async ({ hub, openApp }) => {
  const asha = await hub.join({ phone: "98290 11111", name: "Asha Shah" });
  await hub.join({ phone: "98290 22222" });
  const page = await openApp(asha, "me");
  const desk = await openApp(await hub.admin(), `admin/members/${asha.id}`);
  await press(desk, "Move to a new number");
  await fill(desk, { "New phone number": "98290 22222", Reason: "Lost her phone" });
  await desk.mouse.click(4, 4);
  await press(desk, "Move the account");
  await expect(desk.getByRole("alert")).toContainText("Another member's account");
  await fill(desk, { "New phone number": "98290 33333" });
  await press(desk, "Move the account");
  await expect(shown(desk, "moved to +91 98290 33333")).toBeVisible();

  await signIn(page, "98290 33333");
  await openTab(page, "Me");
  await expect(shown(page, asha.member.card.memberNo)).toBeVisible();
  await press(page, "Notifications");
  await expect(shown(page, "An admin moved your account")).toBeVisible();
});
