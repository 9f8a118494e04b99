import { createHash } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import {
  paramsSchemaOf,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from "@hub/contract/endpoint";
import { text } from "@hub/contract/fields";
import type { Request, RequestHandler, Response } from "express";
import { z } from "zod";
import { validate } from "../api-error";
import type { Context } from "../context";
import { admitCaller } from "../middleware/access.middleware";
import { bodyReaderFor, type UploadedFile } from "../middleware/body.middleware";
import type { Actor, Session } from "../services/actor";
import { writeOnce } from "../services/idempotency.service";

export interface Download {
  content: Buffer | string;
  /** With a name it is saved; without, it is shown. */
  fileName?: string;
  headers?: Record<string, string>;
  status?: number;
}

export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { maxFileBytes: number } ? UploadedFile : undefined;
  session: E["access"] extends "open" ? undefined : Session;
  actor: E["access"] extends "member" | "admin" ? Actor : undefined;
  address: string;
  headers: IncomingHttpHeaders;
  rawBody?: Buffer;
}

type Result<E extends Endpoint> = E extends { download: string } ? Download : ReplyOf<E>;

interface RouteOptions<E extends Endpoint> {
  /** Runs outside the write's transaction, for what must count even when the write fails, such as a guess. */
  before?(ctx: Context, call: Call<E>): Promise<unknown>;
  /** Runs outside the transaction too, after a success. */
  after?(ctx: Context, call: Call<E>): Promise<unknown>;
}

export interface Route {
  endpoint: Endpoint;
  handlerFor(ctx: Context): RequestHandler;
}

const idempotencyHeader = z.object({ "idempotency-key": text(200).optional() });

function fingerprintOf(request: Request, body: unknown, file?: UploadedFile): string {
  const hash = createHash("sha256").update(JSON.stringify([request.method, request.originalUrl, body]));
  return hash.update(file?.bytes ?? "").digest("base64url");
}

function sendDownload(response: Response, type: string, { content, fileName, headers, status = 200 }: Download): void {
  if (fileName) response.attachment(fileName);
  response
    .status(status)
    .type(type)
    .set(headers ?? {})
    .send(content);
}

/** Express's `json` would parse and format its own content type each time. */
function sendJson(response: Response, reply: unknown): void {
  response.setHeader("Content-Type", "application/json; charset=utf-8").end(Buffer.from(JSON.stringify(reply)));
}

/** Joins a contract endpoint to its service: access, validation and idempotency happen here for every route. */
export function route<E extends Endpoint>(
  endpoint: E,
  serve: (ctx: Context, call: Call<E>) => Result<E> | Promise<Result<E>>,
  options: RouteOptions<E> = {},
): Route {
  const paramsSchema = paramsSchemaOf(endpoint);
  const readBody = bodyReaderFor(endpoint);

  const handlerFor =
    (ctx: Context): RequestHandler =>
    async (request, response) => {
      const session = await admitCaller(ctx, endpoint.access, request);
      const params = validate(paramsSchema, request.params);
      const query = endpoint.query && validate(endpoint.query, request.query);
      const sent = await readBody?.(request, response);
      const body = endpoint.body && validate(endpoint.body, sent?.body);
      // The checks above are what the conditional types of `Call` promise.
      const call = {
        ...sent,
        params,
        query,
        body,
        session,
        actor: session?.member,
        address: request.ip ?? "",
        headers: request.headers,
      } as Call<E>;
      const key =
        endpoint.method === "get" ? undefined : validate(idempotencyHeader, request.headers)["idempotency-key"];

      await options.before?.(ctx, call);
      const result =
        key && session
          ? await writeOnce(
              ctx,
              { accountId: session.accountId, key, fingerprint: fingerprintOf(request, body, sent?.file) },
              async (ctx) => serve(ctx, call),
            )
          : await serve(ctx, call);
      await options.after?.(ctx, call);

      response.setHeader("Cache-Control", "no-store");
      if (endpoint.download) sendDownload(response, endpoint.download, result as Download);
      else if (endpoint.reply) sendJson(response, result);
      else response.status(204).end();
    };
  return { endpoint, handlerFor };
}
