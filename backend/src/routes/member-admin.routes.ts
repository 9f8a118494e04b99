import { cardEndpoints as cards, memberAdminEndpoints as members } from "@hub/contract/member-admin";
import {
  countExpiringCards,
  declineRenewal,
  extendCards,
  readRenewalRequest,
  requestRenewal,
  setCardValidity,
} from "../services/members/cards.service";
import { listRenewalRequests, readMemberRecord, searchMembers } from "../services/members/member-records.service";
import { setRole } from "../services/members/roles.service";
import { adjustPoints, readMemberLedger } from "../services/points/adjustments.service";
import { route } from "./route";

export const memberAdminRoutes = [
  route(members.search, (ctx, { actor, query }) => searchMembers(ctx, actor, query)),
  route(members.read, (ctx, { actor, params }) => readMemberRecord(ctx, actor, params.id)),
  route(members.ledger, (ctx, { actor, params, query }) => readMemberLedger(ctx, actor, params.id, query)),
  route(members.adjustPoints, (ctx, { actor, params, body }) => adjustPoints(ctx, actor, params.id, body)),
  route(members.setRole, (ctx, { actor, params, body }) => setRole(ctx, actor, params.id, body.role)),

  route(cards.renewal, (ctx, { actor }) => readRenewalRequest(ctx, actor)),
  route(cards.requestRenewal, (ctx, { actor }) => requestRenewal(ctx, actor)),
  route(cards.setValidity, (ctx, { actor, params, body }) => setCardValidity(ctx, actor, params.id, body.validUntil)),
  route(cards.renewalQueue, (ctx, { actor, query }) => listRenewalRequests(ctx, actor, query)),
  route(cards.declineRenewal, (ctx, { actor, params, body }) => declineRenewal(ctx, actor, params.id, body.reason)),
  route(cards.countExpiring, (ctx, { actor, query }) => countExpiringCards(ctx, actor, query.before)),
  route(cards.extendMany, (ctx, { actor, body }) => extendCards(ctx, actor, body)),
];
