import type { QueuedReport } from "@hub/contract/moderation";
import { useTranslation } from "react-i18next";
import { useReportQueue } from "../../api/moderation.api";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { ReportedCard, type ReportedThing } from "./ReportedCard";

function byTarget(reports: QueuedReport[]): ReportedThing[] {
  const things = new Map<string, ReportedThing>();
  for (const report of reports) {
    const thing = things.get(report.targetId) ?? { ...report, reports: [] };
    thing.reports.push(report);
    things.set(report.targetId, thing);
  }
  return [...things.values()];
}

export default function ReportsScreen() {
  const { t } = useTranslation();
  const pages = useReportQueue();
  return (
    <Screen list title={t("feed.queue.title")}>
      <PagedList
        pages={{ ...pages, items: pages.items && byTarget(pages.items) }}
        empty={t("feed.queue.empty")}
        renderItem={(thing) => <ReportedCard thing={thing} />}
      />
    </Screen>
  );
}
