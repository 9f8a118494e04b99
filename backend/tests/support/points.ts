import { ok } from "./api";

export const addBenefit = (admin, fields = {}) =>
  ok(admin.post("/admin/benefits", { title: "Samayik book", description: "Large print.", pointsCost: 60, ...fields }));

export async function setBalance(admin, member, points) {
  const delta = points - (await member.points());
  if (delta !== 0) await ok(admin.post(`/admin/members/${member.id}/points`, { delta, note: "Seva at the camp" }));
  return member;
}

export const redeem = (member, benefit, headers?) => member.post("/redemptions", { benefitId: benefit.id }, headers);

export const stockOf = async (admin, benefit) => (await ok(admin.get(`/admin/benefits/${benefit.id}`))).stock;
