import type { EventData } from "@hub/contract/notifications";
import { t } from "i18next";

export const describeVihaarChange = (data: EventData) =>
  t(data.nextPlace ? "directory.events.vihaarAtAndNext" : "directory.events.vihaarAt", { replace: data });
