import { benefitEndpoints as benefits } from "@hub/contract/benefits";
import { pointsEndpoints as points } from "@hub/contract/points";
import { pointsReportEndpoints as reports } from "@hub/contract/points-reports";
import { counterEndpoints as counter, redemptionEndpoints as codes } from "@hub/contract/redemptions";
import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { listAuditLog } from "../services/audit-log.service";
import { claimDailyOpen, readLedger, readTodaysAwards } from "../services/points/balance.service";
import { createBenefit, listAllBenefits, readBenefit, updateBenefit } from "../services/points/benefit-editor.service";
import { listOffers } from "../services/points/benefits.service";
import {
  checkCode,
  countGuess,
  forgiveGuess,
  listHonouredCodes,
  markCodeUsed,
  readCounterStanding,
} from "../services/points/counter.service";
import { noteCheckRequest, queueCheck, readLastCheck } from "../services/points/integrity.service";
import { cancelCode, listCodes, readCode, redeem } from "../services/points/redemptions.service";
import { readPointsByMonth } from "../services/points/monthly-totals.service";
import { exportRedemptions } from "../services/points/redemption-export.service";
import { memberAdminRoutes } from "./member-admin.routes";
import { route, type Route } from "./route";

const limitGuesses = {
  before: (ctx: Context, { actor }: { actor: Actor }) => countGuess(ctx, actor),
  after: (ctx: Context, { actor }: { actor: Actor }) => forgiveGuess(ctx, actor),
};

export const pointsRoutes: Route[] = [
  route(points.dailyOpen, (ctx, { actor }) => claimDailyOpen(ctx, actor)),
  route(points.history, (ctx, { actor, query }) => readLedger(ctx, actor.id, query)),
  route(points.today, (ctx, { actor }) => readTodaysAwards(ctx, actor)),

  route(benefits.list, (ctx, { actor, query }) => listOffers(ctx, actor, query)),
  route(benefits.listAll, (ctx, { actor, query }) => listAllBenefits(ctx, actor, query)),
  route(benefits.read, (ctx, { actor, params }) => readBenefit(ctx, actor, params.id)),
  route(benefits.create, (ctx, { actor, body }) => createBenefit(ctx, actor, body)),
  route(benefits.update, (ctx, { actor, params, body }) => updateBenefit(ctx, actor, params.id, body)),

  route(counter.check, (ctx, { actor, body }) => checkCode(ctx, actor, body.code), limitGuesses),
  route(counter.use, (ctx, { actor, body }) => markCodeUsed(ctx, actor, body.code), limitGuesses),
  route(counter.standing, (ctx, { actor }) => readCounterStanding(ctx, actor)),
  route(counter.honoured, (ctx, { actor, query }) => listHonouredCodes(ctx, actor, query)),

  route(codes.redeem, (ctx, { actor, body }) => redeem(ctx, actor, body)),
  route(codes.list, (ctx, { actor, query }) => listCodes(ctx, actor, query)),
  route(codes.read, (ctx, { actor, params }) => readCode(ctx, actor, params.id)),
  route(codes.cancel, (ctx, { actor, params }) => cancelCode(ctx, actor, params.id)),

  route(reports.byMonth, (ctx, { actor }) => readPointsByMonth(ctx, actor)),
  route(reports.exportRedemptions, (ctx, { actor }) => exportRedemptions(ctx, actor)),
  route(reports.lastCheck, (ctx, { actor }) => readLastCheck(ctx, actor)),
  route(reports.check, (ctx, { actor }) => noteCheckRequest(ctx, actor), { after: queueCheck }),
  route(reports.auditLog, (ctx, { actor, query }) => listAuditLog(ctx, actor, query)),

  ...memberAdminRoutes,
];
