import { ok } from "../../backend/tests/support/api";
import { openPaidStore } from "../../backend/tests/support/stores";
import { field, press } from "../support/fixtures";
import { tour } from "../support/tour";

async function sendCode(page, t, phone) {
  await field(page, t("common.phone")).fill(phone);
  await press(page, t("auth.sendCode"));
  await field(page, t("auth.code")).waitFor();
}

async function submitEmptyProfile(page, t) {
  await sendCode(page, t, "98290 11111");
  await field(page, t("auth.code")).fill("000000");
  await press(page, t("auth.signIn"));
  await press(page, t("profile.create"));
}

async function leaveEdits(page, t) {
  await field(page, t("profile.name")).fill("Asha");
  await press(page, t("common.back"));
}

tour("Account", async (hub) => {
  const admin = await hub.admin();
  const member = await hub.join({
    name: "Shrimati Chandanbala Hastimalji Mahendrakumar Kothari",
    email: "chandanbala.hastimalji.kothari@example.org",
  });
  await openPaidStore(hub, { owner: member });
  const benefit = await ok(admin.post("/admin/benefits", { title: "सामायिक सूत्र पुस्तिका", pointsCost: 10 }));
  await ok(member.post("/redemptions", { benefitId: benefit.id }));
  const lapsed = await hub.join({ name: "હસમુખભાઈ શાહ" });
  await ok(admin.post(`/admin/members/${lapsed.id}/card`, { validUntil: "2020-10-01" }));

  return [
    { name: "sign-in", member: null, path: "sign-in" },
    { name: "code", member: null, path: "sign-in", act: (page, t) => sendCode(page, t, "98290 22222") },
    { name: "guidelines", member: null, path: "guidelines" },
    { name: "privacy", member: null, path: "privacy" },
    { name: "contact", member: null, path: "contact" },
    { name: "profile-setup", member: null, path: "sign-in", act: submitEmptyProfile },
    { name: "me", member, path: "me" },
    { name: "me-expired", member: lapsed, path: "me" },
    { name: "notifications", member, path: "notifications" },
    { name: "settings", member, path: "settings" },
    { name: "leave-profile", member, path: "profile", act: leaveEdits },
    { name: "sign-in-details", member, path: "sign-in-details" },
    { name: "my-data", member, path: "my-data" },
    { name: "delete", member, path: "delete-account" },
    { name: "admin", member: admin, path: "admin" },
    { name: "pages", member: admin, path: "admin/pages" },
    { name: "edit-page", member: admin, path: "admin/pages/guidelines/hi" },
    {
      name: "move",
      member: admin,
      path: `admin/members/${lapsed.id}`,
      act: (page, t) => press(page, t("account.move.title")),
    },
  ];
});
