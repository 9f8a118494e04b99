import { COMMUNITY_PAGES } from "@hub/contract/community-pages";
import { formatRupees } from "@hub/contract/money";
import type { AuditLine } from "@hub/contract/points-reports";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAuditLog } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { formatDate, formatDateTime } from "../../format/dates";
import { formatChange, formatPoints } from "../../format/points";
import { en } from "../../i18n/en";
import { space } from "../../theme/metrics";

/** Each area words its own actions, and the log does not know whose an action is. */
const keysOf = (action: string) => Object.keys(en).map((area) => `${area}.audit.${action.replaceAll(".", "_")}`);

function AuditCard({ line: { action, actorName, subject, note, data, createdAt } }: { line: AuditLine }) {
  const { t } = useTranslation();
  const { delta, validUntil, count, amountMinor } = data;
  const page = COMMUNITY_PAGES.find((name) => name === data.page);
  const about = page ? t(`account.pages.${page}`) : subject;
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{t(keysOf(action), { defaultValue: t("points.log.other") })}</AppText>
      {!!about && <AppText>{about}</AppText>}
      {typeof delta === "number" && <Fact label={t("points.members.points")} value={formatChange(delta)} />}
      {typeof validUntil === "string" && <Fact label={t("points.cards.validUntil")} value={formatDate(validUntil)} />}
      {typeof count === "number" && <Fact label={t("points.log.howMany")} value={formatPoints(count)} />}
      {typeof amountMinor === "number" && <Fact label={t("points.log.amount")} value={formatRupees(amountMinor)} />}
      {!!note && <Notice text={note} />}
      <AppText variant="small" color="quiet">
        {actorName ?? t("points.members.deleted")} · {formatDateTime(createdAt)}
      </AppText>
    </Card>
  );
}

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const log = useAuditLog();
  return (
    <Screen list title={t("points.log.title")}>
      <PagedList pages={log} empty={t("points.log.empty")} renderItem={(line) => <AuditCard line={line} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
