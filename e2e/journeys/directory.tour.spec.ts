import { ok, photo } from "../../backend/tests/support/api";
import { STHANAK, submitListing, VIHAAR } from "../../backend/tests/support/directory";
import { choose } from "../support/fixtures";
import { tour } from "../support/tour";

const ACCOUNTANT = {
  profession: "Chartered accountant",
  qualification: "B.Com (Hons), FCA, Diploma in Information Systems Audit",
  city: "Ahmedabad",
  description: "Income tax, GST and audits for family firms and trusts. આવકવેરો અને ઑડિટ.",
};
const BIG_STHANAK = {
  ...STHANAK,
  name: "श्री वर्धमान स्थानकवासी जैन श्रावक संघ, महावीर भवन",
  address: "Opposite the old vegetable market, Chaura Rasta",
  contacts: [...STHANAK.contacts, { label: "Shantilal Chandanmal Ranka, secretary", phone: "9829011111" }],
};

tour("Directory", async (hub) => {
  const [admin, member] = [await hub.admin(), await hub.join()];
  const accountant = await hub.join({ name: "Shantilal Chandanmal Ranka-Bhandari" });
  const verified = [await submitListing(await hub.join({ name: "ડૉ. હંસાબેન શાહ" }))];
  verified.push(await submitListing(accountant, ACCOUNTANT));
  for (const { id } of verified) await ok(admin.post(`/admin/professionals/${id}/verify`, {}));
  const lawyer = await hub.join({ name: "रमेश कुमार जैन" });
  const rejected = await submitListing(lawyer, { profession: "Lawyer" });
  await ok(admin.post(`/admin/professionals/${rejected.id}/reject`, { reason: "The certificate cannot be read." }));
  const applicant = await hub.join({ name: "Asha Mehta" });
  const proofUrl = await applicant.upload("proof", await photo(800, 1100));
  const pending = await submitListing(applicant, { proofUrl });

  await ok(admin.post("/admin/sthanaks", { ...STHANAK, city: "Surat" }));
  const sthanak = await ok(admin.post("/admin/sthanaks", BIG_STHANAK));
  await ok(admin.post("/admin/vihaar", VIHAAR));
  const walking = { title: "पूज्य महासती श्री चंदनबाला जी म.सा., आदि ठाणा 6", nextPlace: "Ajmer", toDate: "2027-01-19" };
  const entry = await ok(admin.post("/admin/vihaar", { ...VIHAAR, ...walking }));
  await ok(member.post(`/vihaar/${entry.id}/follow`));

  return [
    { name: "professionals", member, path: "directory" },
    { name: "professional", member, path: `professionals/${verified[1].id}` },
    { name: "sthanaks", member, path: "directory", act: (page, t) => choose(page, t("directory.segments.sthanaks")) },
    { name: "sthanak", member, path: `sthanaks/${sthanak.id}` },
    { name: "vihaar", member, path: "vihaar" },
    { name: "alerts", member, path: "notification-settings" },
    { name: "rejected-listing", member: lawyer, path: "my-listing" },
    { name: "listing-form", member: lawyer, path: "my-listing/edit" },
    { name: "listing-queue", member: admin, path: "admin/professionals" },
    { name: "listing-review", member: admin, path: `admin/professionals/${pending.id}` },
    { name: "sthanak-list", member: admin, path: "admin/sthanaks" },
    { name: "sthanak-editor", member: admin, path: `admin/sthanaks/edit/${sthanak.id}` },
    { name: "vihaar-list", member: admin, path: "admin/vihaar" },
    { name: "vihaar-editor", member: admin, path: `admin/vihaar/edit/${entry.id}` },
  ];
});
