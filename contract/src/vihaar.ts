import { z } from "zod";
import { editedRecordEndpoints } from "./edited-records";
import { endpoint } from "./endpoint";
import { blankAsNull, calendarDate, id, instant, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const VIHAAR_UPDATED = "vihaar.updated";

const place = text(150);

export const vihaarInput = z.object({
  title: text(150),
  currentPlace: place,
  nextPlace: blankAsNull(place).nullish(),
  fromDate: calendarDate,
  toDate: calendarDate.nullish(),
});
export type VihaarInput = z.output<typeof vihaarInput>;

export const vihaarEntry = z.object({
  id,
  title: z.string(),
  currentPlace: z.string(),
  nextPlace: z.string().nullable(),
  fromDate: z.iso.date(),
  toDate: z.iso.date().nullable(),
  updatedAt: instant,
  following: z.boolean(),
});
export type VihaarEntry = z.output<typeof vihaarEntry>;

export const vihaarEndpoints = {
  list: endpoint({
    method: "get",
    path: "/vihaar",
    access: "member",
    summary: "Where Sadhus and Sadhvis are, latest change first",
    query: pageQuery,
    reply: pageOf(vihaarEntry),
  }),
  follow: endpoint({
    method: "post",
    path: "/vihaar/:id/follow",
    access: "member",
    summary: "Be told when this entry changes",
  }),
  unfollow: endpoint({ method: "delete", path: "/vihaar/:id/follow", access: "member", summary: "Stop following" }),
  ...editedRecordEndpoints("/vihaar", "a vihaar entry", {
    create: vihaarInput,
    update: vihaarInput.partial(),
    reply: vihaarEntry,
  }),
};
