import { ok } from "./api";

export const profileDetails = (changes = {}) => ({
  gender: "female",
  dob: "1998-02-11",
  heightCm: 160,
  education: "B.Com, CA",
  occupation: "Auditor",
  city: "Jaipur",
  sect: "Sthanakvasi",
  about: "Enjoys reading.",
  photoUrls: [],
  createdBy: "self",
  contactPhone: "98290 11111",
  ...changes,
});

/** Saves the member's matrimonial profile, has it approved, and returns its id. */
export async function approvedProfile(admin, member, changes = {}) {
  const { id } = await ok(member.put("/me/matrimonial", profileDetails(changes)));
  await ok(admin.post(`/admin/matrimonial/${id}/approve`));
  return id;
}

/** A new member with an approved profile, whose id is `profileId`. */
export async function candidate(hub, admin, changes = {}) {
  const member = await hub.join();
  return { ...member, profileId: await approvedProfile(admin, member, changes) };
}
