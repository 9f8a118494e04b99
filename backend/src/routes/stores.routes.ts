import { planEndpoints } from "@hub/contract/plans";
import { storeEndpoints } from "@hub/contract/stores";
import { quotePlan } from "../services/stores/checkout.service";
import { createPlan, listAllPlans, listOfferedPlans, updatePlan } from "../services/stores/plans.service";
import { inspectStore, restoreStore, searchStores, suspendStore } from "../services/stores/store-admin.service";
import { editStore, openStore, readMyStore, readStore } from "../services/stores/stores.service";
import { paymentsRoutes } from "./payments.routes";
import { route } from "./route";

export const storesRoutes = [
  route(planEndpoints.offered, (ctx, { query }) => listOfferedPlans(ctx, query)),
  route(planEndpoints.all, (ctx, { actor, query }) => listAllPlans(ctx, actor, query)),
  route(planEndpoints.create, (ctx, { actor, body }) => createPlan(ctx, actor, body)),
  route(planEndpoints.update, (ctx, { actor, params, body }) => updatePlan(ctx, actor, params.id, body)),
  route(storeEndpoints.create, (ctx, { actor, body }) => openStore(ctx, actor, body)),
  route(storeEndpoints.mine, (ctx, { actor }) => readMyStore(ctx, actor)),
  route(storeEndpoints.read, (ctx, { actor, params }) => readStore(ctx, actor, params.id)),
  route(storeEndpoints.update, (ctx, { actor, params, body }) => editStore(ctx, actor, params.id, body)),
  route(storeEndpoints.quote, (ctx, { actor, params, query }) => quotePlan(ctx, actor, params.id, query.planId)),
  route(storeEndpoints.search, (ctx, { actor, query }) => searchStores(ctx, actor, query)),
  route(storeEndpoints.inspect, (ctx, { actor, params }) => inspectStore(ctx, actor, params.id)),
  route(storeEndpoints.suspend, (ctx, { actor, params, body }) => suspendStore(ctx, actor, params.id, body.reason)),
  route(storeEndpoints.restore, (ctx, { actor, params }) => restoreStore(ctx, actor, params.id)),
  ...paymentsRoutes,
];
