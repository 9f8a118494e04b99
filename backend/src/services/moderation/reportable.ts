import type { ReportedContent } from "@hub/contract/moderation";
import type { Context } from "../../context";
import type { Actor } from "../actor";

export interface Target {
  id: string;
  ownerId: string;
}

/** What moderation needs to know about one kind of thing that members can report. */
export interface Reportable {
  /** The member behind it. NOT_FOUND where the reporter may not see it. */
  ownerOf(ctx: Context, reporter: Actor, id: string): Promise<string>;
  /** What the admins' queue shows. Those that are gone are left out. */
  contentOf(ctx: Context, ids: string[]): Promise<(ReportedContent & { id: string })[]>;
  takeDown(ctx: Context, admin: Actor, target: Target, reason: string): Promise<unknown>;
  /** Told how many members' reports on it are open, after each new report and after a dismissal. */
  onOpenReports?(ctx: Context, id: string, count: number): Promise<unknown>;
}
