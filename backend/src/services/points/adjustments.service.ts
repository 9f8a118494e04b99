import { randomUUID } from "node:crypto";
import type { AdjustmentInput } from "@hub/contract/member-admin";
import type { PageQuery } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import { invalidFields } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import type { Actor } from "../actor";
import { audit } from "../audit.service";
import { readMemberRecord } from "../members/member-records.service";
import { notify } from "../notifications.service";
import { readLedger } from "./balance.service";
import { writeLedger } from "./ledger.service";

/** Leaves room in the balance's column for any award or refund. */
const MAX_ADJUSTED_BALANCE = 1_000_000_000;

export async function readMemberLedger(ctx: Context, actor: Actor, memberId: string, query: PageQuery) {
  await readMemberRecord(ctx, actor, memberId);
  return readLedger(ctx, memberId, query);
}

/** The note stays in the audit log's erasable row, where the history finds it by the adjustment's id. */
export function adjustPoints(ctx: Context, actor: Actor, memberId: string, { delta, note }: AdjustmentInput) {
  return inTransaction(ctx, async (ctx) => {
    const room = MAX_ADJUSTED_BALANCE - (await readMemberRecord(ctx, actor, memberId)).points;
    if (delta > 0 && delta > room) throw invalidFields({ delta: problem("tooBig", room) });
    const id = randomUUID();
    const { balance } = await writeLedger(ctx, { memberId, amount: delta, reason: "admin", refId: id });
    await audit(ctx, actor, {
      action: "points.adjusted",
      targetId: id,
      data: { memberId, delta },
      reason: note,
      aboutMemberId: memberId,
    });
    await notify(ctx, [memberId], { type: "points.adjusted", data: { delta } });
    return { id, delta, balance };
  });
}
