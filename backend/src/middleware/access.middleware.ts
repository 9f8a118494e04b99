import type { Access } from "@hub/contract/endpoint";
import type { Request } from "express";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { requireAdmin, type Session } from "../services/actor";

const OPEN_REQUESTS = { name: "open", points: 600, seconds: 60 };
const READS = { name: "reads", points: 1200, seconds: 60 };
const WRITES = { name: "writes", points: 300, seconds: 60 };

/** Lets in only whom the endpoint names, within their rate. An open endpoint has no session. */
export async function admitCaller(ctx: Context, access: Access, request: Request): Promise<Session | undefined> {
  if (access === "open") return void (await ctx.limits.consume(OPEN_REQUESTS, request.ip ?? ""));

  const session = await ctx.authenticate(request.headers.authorization?.replace(/^Bearer /i, "") ?? "");
  await ctx.limits.consume(request.method === "GET" ? READS : WRITES, session.accountId);
  if (access === "account") return session;
  if (!session.member) throw new ApiError("PROFILE_REQUIRED");
  if (access === "admin") requireAdmin(session.member);
  return session;
}
