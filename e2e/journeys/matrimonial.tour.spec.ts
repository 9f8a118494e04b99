import { ok, photo } from "../../backend/tests/support/api";
import { approvedProfile, candidate, profileDetails } from "../../backend/tests/support/matrimonial";
import { press } from "../support/fixtures";
import { tour } from "../support/tour";

tour("Matrimonial", async (hub) => {
  const admin = await hub.admin();
  const seeker = await candidate(hub, admin, { gender: "male", occupation: "Engineer" });
  const [suitor, applicant, newcomer] = [await hub.join(), await hub.join(), await hub.join()];
  const suitorId = await approvedProfile(admin, suitor, {
    education: "M.Com, Chartered Accountant, Company Secretary",
    occupation: "Partner in the family's textile export firm",
    city: "Thiruvananthapuram",
    about: "સંયુક્ત પરિવારમાં ઉછરેલી. વાંચન, સંગીત અને સ્વાધ્યાયમાં રસ છે.",
    photoUrls: [
      await suitor.upload("matrimonial", await photo(600, 800)),
      await suitor.upload("matrimonial", await photo(800, 600, "#7fa88b")),
    ],
  });
  await candidate(hub, admin, { education: "एम.ए. हिंदी", occupation: "अध्यापिका", createdBy: "family" });
  await ok(suitor.post("/matrimonial/interests", { toProfileId: seeker.profileId }));
  const waiting = await ok(applicant.put("/me/matrimonial", profileDetails()));

  const browse = { member: seeker, path: "matrimonial" };
  return [
    { name: "introduction", member: newcomer, path: "matrimonial" },
    { name: "browse", ...browse },
    { name: "ages", ...browse, act: (page, t) => press(page, t("matrimonial.filters.anyAge")) },
    { name: "profile", member: seeker, path: `matrimonial/profiles/${suitorId}` },
    { name: "own", member: seeker, path: "matrimonial/mine" },
    { name: "form", member: seeker, path: "matrimonial/edit" },
    { name: "queue", member: admin, path: "admin/matrimonial" },
    { name: "review", member: admin, path: `admin/matrimonial/${waiting.id}` },
  ];
});
