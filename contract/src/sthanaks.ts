import { z } from "zod";
import { editedRecordEndpoints } from "./edited-records";
import { endpoint } from "./endpoint";
import { city, id, phone, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const MAX_CONTACTS = 10;

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

const contact = z.object({ label: text(60), phone });
export type SthanakContact = z.output<typeof contact>;

const contacts = z.array(contact).max(MAX_CONTACTS);

export const sthanakFields = z.object({
  name: text(120),
  address: text(300),
  city,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  contacts,
});
export type SthanakInput = z.output<typeof sthanakFields>;

export const sthanak = z.object({
  id,
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  contacts: z.array(z.object({ label: z.string(), phone: z.string() })),
});
export type Sthanak = z.output<typeof sthanak>;

export const sthanakEndpoints = {
  list: endpoint({
    method: "get",
    path: "/sthanaks",
    access: "member",
    summary: "Sthanaks, newest first",
    query: pageQuery,
    reply: pageOf(sthanak),
  }),
  ...editedRecordEndpoints("/sthanaks", "a Sthanak", {
    create: sthanakFields.extend({ contacts: contacts.default([]) }),
    update: sthanakFields.partial(),
    reply: sthanak,
  }),
};
