import type { QueuedReport } from "@hub/contract/moderation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "../../api/members.api";
import { useDismissReports, useRemoveReported } from "../../api/moderation.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { formatAgo } from "../../format/dates";
import { askReason, confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { colors } from "../../theme/colors";
import { radius, space } from "../../theme/metrics";
import { AuthorLine, nameOf } from "../Feed/AuthorLine";
import { PhotoGrid } from "../Feed/PhotoGrid";
import { SuspendMemberButton } from "./SuspendMemberButton";

/** The oldest open report on a target, with all of them. Settling one settles all. */
export interface ReportedThing extends QueuedReport {
  reports: QueuedReport[];
}

function Decisions({ thing: { id, targetType } }: { thing: ReportedThing }) {
  const { t } = useTranslation();
  const removal = useRemoveReported();
  const dismissal = useDismissReports();

  async function remove() {
    const sent = await askReason({
      title: t("feed.queue.removeQuestion"),
      message: t(`feed.queue.removeEffects.${targetType}`),
      fieldLabel: t("feed.queue.removeReason"),
      confirmLabel: t("feed.queue.remove"),
      destructive: true,
      send: (reason) => removal.run({ params: { id }, body: { reason } }),
    });
    if (sent) showToast(t("feed.queue.removed"));
  }

  async function dismiss() {
    const question = {
      title: t("feed.queue.dismissQuestion"),
      message: t("feed.queue.dismissEffect"),
      confirmLabel: t("feed.queue.dismiss"),
    };
    if (await confirm(question))
      dismissal.fire({ params: { id }, body: {} }, () => showToast(t("feed.queue.dismissed")));
  }

  return (
    <Row wrap gap="sm">
      <Button grow writes kind="secondary" label={t("feed.queue.dismiss")} busy={dismissal.busy} onPress={dismiss} />
      <Button grow writes kind="danger" label={t("feed.queue.remove")} onPress={remove} />
    </Row>
  );
}

export function ReportedCard({ thing }: { thing: ReportedThing }) {
  const { t } = useTranslation();
  const myId = useMe().data?.id;
  const { owner, content, reports, targetType } = thing;
  return (
    <Card>
      <AuthorLine author={owner} detail={t(`feed.queue.kinds.${targetType}`)} />
      {content?.hidden && <Badge tone="waiting" label={t("feed.queue.hidden")} />}
      {owner.suspended && <Badge tone="danger" label={t("feed.queue.suspended")} />}
      {!content && <AppText color="quiet">{t("feed.queue.gone")}</AppText>}
      {!!content?.title && <AppText variant="strong">{content.title}</AppText>}
      {!!content?.text && <AppText selectable>{content.text}</AppText>}
      <PhotoGrid urls={content?.imageUrls ?? []} />
      <Column gap="sm" style={styles.reasons}>
        <AppText variant="strong">{t("feed.queue.reports", { count: reports.length })}</AppText>
        {reports.map(({ id, reason, reporter, createdAt }) => (
          <Column key={id} gap="none">
            <AppText>{reason}</AppText>
            <AppText variant="small" color="quiet">
              {nameOf(reporter)} · {formatAgo(createdAt)}
            </AppText>
          </Column>
        ))}
      </Column>
      <Decisions thing={thing} />
      {!owner.deleted && owner.id !== myId && <SuspendMemberButton memberId={owner.id} suspended={owner.suspended} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  reasons: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
});
