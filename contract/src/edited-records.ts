import type { z } from "zod";
import { endpoint } from "./endpoint";

interface Schemas<Create, Update, Reply> {
  create: Create;
  update: Update;
  reply: Reply;
}

/** The routes of a record that every member reads and only admins write. */
export const editedRecordEndpoints = <
  Path extends `/${string}`,
  Create extends z.ZodType,
  Update extends z.ZodType,
  Reply extends z.ZodType,
>(
  path: Path,
  noun: string,
  { create, update, reply }: Schemas<Create, Update, Reply>,
) => ({
  read: endpoint({ method: "get", path: `${path}/:id`, access: "member", summary: `Read ${noun}`, reply }),
  create: endpoint({
    method: "post",
    path: `/admin${path}`,
    access: "admin",
    summary: `Add ${noun}`,
    body: create,
    reply,
  }),
  update: endpoint({
    method: "patch",
    path: `/admin${path}/:id`,
    access: "admin",
    summary: `Edit ${noun}`,
    body: update,
    reply,
  }),
  remove: endpoint({ method: "delete", path: `/admin${path}/:id`, access: "admin", summary: `Delete ${noun}` }),
});
