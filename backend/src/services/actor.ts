import { ADULT_AGE, ageOn } from "@hub/contract/age";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { today } from "./calendar";

/** The member on whose behalf a service acts. */
export interface Actor {
  id: string;
  accountId: string;
  role: "member" | "admin";
  dob: string;
}

/** A signed-in caller, who has no member until the profile is set up. */
export interface Session {
  id: string;
  accountId: string;
  member: Actor | null;
}

export function requireAdmin(actor: Actor): void {
  if (actor.role !== "admin") throw new ApiError("FORBIDDEN");
}

export function requireAdult(ctx: Context, actor: Actor): void {
  if (ageOn(today(ctx), actor.dob) < ADULT_AGE) throw new ApiError("ADULTS_ONLY");
}
