import { z } from "zod";

/** Who may call: anyone, a signed-in account (with or without a profile), a member, or an admin. */
export type Access = "open" | "account" | "member" | "admin";

export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** `:id`, and any parameter whose name ends in `Id`, is a UUID. */
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart: a `file` of at most this size, beside the fields of `body`. */
  maxFileBytes?: number;
  /** The JSON reply. With neither this nor `download`, the reply is 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is a file or a page. */
  download?: string;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E["query"]> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E["body"]> : undefined;
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E["reply"]> : void;

export const PATH_PARAM = /:(\w+)/g;

export function paramsSchemaOf({ path }: Endpoint) {
  const names = Array.from(path.matchAll(PATH_PARAM), ([, name = ""]) => name);
  return z.object(Object.fromEntries(names.map((name) => [name, /^id$|Id$/.test(name) ? z.guid() : z.string()])));
}
