import { z } from "zod";
import { endpoint } from "./endpoint";
import { calendarDate, city, id, mediaUrl, text } from "./fields";

export const ROLES = ["member", "admin"] as const;

export const membershipCard = z.object({
  memberNo: z.string(),
  validUntil: z.iso.date(),
  status: z.enum(["active", "expired"]),
});
export type MembershipCard = z.output<typeof membershipCard>;

export const me = z.object({
  id,
  name: z.string(),
  city: z.string(),
  dob: z.iso.date(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  points: z.number(),
  card: membershipCard,
});
export type Me = z.output<typeof me>;

export const profileInput = z.object({ name: text(80), city, dob: calendarDate, photoUrl: mediaUrl.nullish() });
export type ProfileInput = z.output<typeof profileInput>;

export const memberEndpoints = {
  create: endpoint({
    method: "post",
    path: "/me",
    access: "account",
    summary: "Set up the profile and card",
    body: profileInput,
    reply: me,
  }),
  me: endpoint({
    method: "get",
    path: "/me",
    access: "member",
    summary: "The caller's profile, balance and card",
    reply: me,
  }),
  update: endpoint({
    method: "patch",
    path: "/me",
    access: "member",
    summary: "Edit the profile",
    body: profileInput.partial(),
    reply: me,
  }),
};
