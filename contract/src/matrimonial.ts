import { z } from "zod";
import { ADULT_AGE } from "./age";
import { endpoint } from "./endpoint";
import {
  calendarDate,
  city,
  id,
  instant,
  mediaUrl,
  optionalText,
  phone,
  reasonBody,
  text,
  wholeNumber,
} from "./fields";
import { pageOf, pageQuery } from "./paging";

export const GENDERS = ["male", "female"] as const;
export const PROFILE_AUTHORS = ["self", "family"] as const;
export const REVIEW_STATES = ["pending", "approved", "rejected"] as const;
export const INTEREST_STATES = ["sent", "accepted", "declined"] as const;
export const INTEREST_DIRECTIONS = ["received", "sent"] as const;
export type InterestDirection = (typeof INTEREST_DIRECTIONS)[number];

export const MAX_PROFILE_PHOTOS = 5;
export const INTERESTS_PER_DAY = 20;
export const OLDEST_AGE = 150;

export const matriProfileInput = z.object({
  gender: z.enum(GENDERS),
  dob: calendarDate,
  heightCm: wholeNumber(90, 250),
  education: text(120),
  occupation: text(120),
  city,
  sect: text(60),
  about: optionalText(2000).default(""),
  photoUrls: z.array(mediaUrl).max(MAX_PROFILE_PHOTOS).default([]),
  createdBy: z.enum(PROFILE_AUTHORS),
  contactPhone: phone,
});
export type MatriProfileInput = z.output<typeof matriProfileInput>;

/** What others see. Nothing in it leads to the member behind the profile. */
export const matriProfile = z.object({
  id,
  gender: z.enum(GENDERS),
  age: z.number(),
  heightCm: z.number(),
  education: z.string(),
  occupation: z.string(),
  city: z.string(),
  sect: z.string(),
  about: z.string(),
  photoUrls: z.array(z.string()),
  thumbUrl: z.string().nullable(),
  createdBy: z.enum(PROFILE_AUTHORS),
});
export type MatriProfile = z.output<typeof matriProfile>;

export const reviewedProfile = matriProfile.extend({
  status: z.enum([...REVIEW_STATES, "hidden"]),
  rejectReason: z.string().nullable(),
  updatedAt: instant,
});
export type ReviewedProfile = z.output<typeof reviewedProfile>;

export const ownMatriProfile = reviewedProfile.extend({ dob: z.iso.date(), contactPhone: z.string() });
export type OwnMatriProfile = z.output<typeof ownMatriProfile>;

const interestState = z.object({ id, status: z.enum(INTEREST_STATES), direction: z.enum(INTEREST_DIRECTIONS) });

export const browsedProfile = matriProfile.extend({
  interest: interestState.nullable(),
  /** Present only after an accepted interest. */
  contactPhone: z.string().optional(),
});
export type BrowsedProfile = z.output<typeof browsedProfile>;

export const interest = interestState.extend({
  fromProfileId: id,
  toProfileId: id,
  createdAt: instant,
  /** The other side. */
  profile: browsedProfile,
});
export type Interest = z.output<typeof interest>;

const age = z.coerce.number<number>().int().min(0).max(OLDEST_AGE);

export const profileFilters = pageQuery.extend({
  minAge: age.default(ADULT_AGE),
  maxAge: age.optional(),
  city: city.or(z.literal("")).optional(),
  education: optionalText(120).default(""),
});
export type ProfileFilters = z.output<typeof profileFilters>;

export const interestFilters = pageQuery.extend({ direction: z.enum(INTEREST_DIRECTIONS).optional() });
export type InterestFilters = z.output<typeof interestFilters>;

export const matrimonialEndpoints = {
  own: endpoint({
    method: "get",
    path: "/me/matrimonial",
    access: "member",
    summary: "The caller's matrimonial profile",
    reply: ownMatriProfile,
  }),
  save: endpoint({
    method: "put",
    path: "/me/matrimonial",
    access: "member",
    summary: "Create or replace the caller's matrimonial profile",
    body: matriProfileInput,
    reply: ownMatriProfile,
  }),
  setHidden: endpoint({
    method: "patch",
    path: "/me/matrimonial",
    access: "member",
    summary: "Hide the profile, or show it again with its earlier status",
    body: z.object({ hidden: z.boolean() }),
    reply: ownMatriProfile,
  }),
  remove: endpoint({
    method: "delete",
    path: "/me/matrimonial",
    access: "member",
    summary: "Delete the caller's matrimonial profile",
  }),
  browse: endpoint({
    method: "get",
    path: "/matrimonial/profiles",
    access: "member",
    summary: "Approved adults of the opposite gender, newest first",
    query: profileFilters,
    reply: pageOf(browsedProfile),
  }),
  profile: endpoint({
    method: "get",
    path: "/matrimonial/profiles/:id",
    access: "member",
    summary: "One profile that the caller may browse",
    reply: browsedProfile,
  }),
  interests: endpoint({
    method: "get",
    path: "/matrimonial/interests",
    access: "member",
    summary: "Sent and received interests, newest first",
    query: interestFilters,
    reply: pageOf(interest),
  }),
  sendInterest: endpoint({
    method: "post",
    path: "/matrimonial/interests",
    access: "member",
    summary: "Send an interest",
    body: z.object({ toProfileId: id }),
    reply: interest,
  }),
  accept: endpoint({
    method: "post",
    path: "/matrimonial/interests/:id/accept",
    access: "member",
    summary: "Accept a received interest, which shows both contact phones",
    reply: interest,
  }),
  decline: endpoint({
    method: "post",
    path: "/matrimonial/interests/:id/decline",
    access: "member",
    summary: "Decline a received interest",
    reply: interest,
  }),
  queue: endpoint({
    method: "get",
    path: "/admin/matrimonial",
    access: "admin",
    summary: "Profiles that wait for approval, oldest first",
    query: pageQuery,
    reply: pageOf(reviewedProfile),
  }),
  inspect: endpoint({
    method: "get",
    path: "/admin/matrimonial/:id",
    access: "admin",
    summary: "One profile, whatever its status",
    reply: reviewedProfile,
  }),
  approve: endpoint({
    method: "post",
    path: "/admin/matrimonial/:id/approve",
    access: "admin",
    summary: "Approve a profile, unless it changed after `updatedAt`",
    body: z.object({ updatedAt: instant.optional() }),
    reply: reviewedProfile,
  }),
  reject: endpoint({
    method: "post",
    path: "/admin/matrimonial/:id/reject",
    access: "admin",
    summary: "Reject a profile, with a reason for its owner",
    body: reasonBody,
    reply: reviewedProfile,
  }),
};
