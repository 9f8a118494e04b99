import type { EventRules } from "../live/events";
import type { ScreenEntry } from "./area";
import { meArea, type MeParams } from "./routes/me.routes";
import { storesArea, type StoresParams } from "./routes/stores.routes";
import { productsArea, type ProductsParams } from "./routes/products.routes";
import { marketArea, type MarketParams } from "./routes/market.routes";
import { pointsArea, type PointsParams } from "./routes/points.routes";
import { feedArea, type FeedParams } from "./routes/feed.routes";
import { directoryArea, type DirectoryParams } from "./routes/directory.routes";
import { matrimonialArea, type MatrimonialParams } from "./routes/matrimonial.routes";
import { accountArea, type AccountParams } from "./routes/account.routes";
import { operationsArea, type OperationsParams } from "./routes/operations.routes";

export type AreaParams = MeParams &
  StoresParams &
  ProductsParams &
  MarketParams &
  PointsParams &
  FeedParams &
  DirectoryParams &
  MatrimonialParams &
  AccountParams &
  OperationsParams;

const AREAS = [
  meArea,
  storesArea,
  productsArea,
  marketArea,
  pointsArea,
  feedArea,
  directoryArea,
  matrimonialArea,
  accountArea,
  operationsArea,
];

export const SCREENS = AREAS.flatMap(({ screens }) => Object.entries(screens)) as [keyof AreaParams, ScreenEntry][];
export const EVENT_RULES: EventRules = Object.fromEntries(AREAS.flatMap(({ events }) => Object.entries(events ?? {})));
export const COMPANIONS = AREAS.flatMap(({ Companion }) => (Companion ? [Companion] : []));
