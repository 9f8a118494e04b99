import type { VihaarEntry } from "@hub/contract/vihaar";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import BellIcon from "react-native-heroicons/outline/BellIcon";
import BellSlashIcon from "react-native-heroicons/outline/BellSlashIcon";
import { useNotificationSettings } from "../../api/push.api";
import { useFollow, useUnfollow, useVihaar } from "../../api/vihaar.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { useSingleTap } from "../../components/double-tap";
import { formatDate, formatDateTime } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { askToNotify, PermissionHint } from "./PermissionHint";

function FollowButton({ entry: { id, title, following } }: { entry: VihaarEntry }) {
  const { t } = useTranslation();
  const follow = useFollow();
  const unfollow = useUnfollow();
  const action = following ? "unfollow" : "follow";

  const toggle = useSingleTap(() => {
    if (following) return unfollow.fire({ params: { id } });
    follow.fire({ params: { id } });
    void askToNotify();
  });

  return (
    <Button
      writes
      kind="secondary"
      icon={following ? BellSlashIcon : BellIcon}
      label={t(`directory.vihaar.${action}`)}
      spokenLabel={t(`directory.vihaar.${action}Entry`, { title })}
      busy={follow.busy || unfollow.busy}
      onPress={toggle}
    />
  );
}

function EntryCard({ entry }: { entry: VihaarEntry }) {
  const { t } = useTranslation();
  const { title, currentPlace, nextPlace, fromDate, toDate, updatedAt, following } = entry;
  const from = formatDate(fromDate);
  return (
    <Card>
      <AppText variant="heading">{title}</AppText>
      <Column gap="none">
        <AppText variant="strong">
          {t(nextPlace ? "directory.vihaar.at" : "directory.vihaar.staying", { place: currentPlace })}
        </AppText>
        {!!nextPlace && <AppText>{t("directory.vihaar.next", { place: nextPlace })}</AppText>}
        <AppText>
          {toDate
            ? t("directory.vihaar.between", { from, to: formatDate(toDate) })
            : t("directory.vihaar.since", { from })}
        </AppText>
      </Column>
      <AppText variant="small" color="quiet">
        {t("directory.vihaar.updated", { time: formatDateTime(updatedAt) })}
      </AppText>
      <Row wrap spread>
        <FollowButton entry={entry} />
        {following && <Badge tone="good" label={t("directory.vihaar.following")} />}
      </Row>
    </Card>
  );
}

function FollowerHint() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useNotificationSettings().data?.vihaar !== false) return <PermissionHint />;
  return (
    <Notice tone="waiting" text={t("directory.alerts.off")}>
      <Button
        kind="secondary"
        label={t("directory.alerts.title")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    </Notice>
  );
}

/** Children go above the list. */
export function VihaarList({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const pages = useVihaar();
  const header = (
    <>
      {children}
      {pages.items?.some(({ following }) => following) && <FollowerHint />}
    </>
  );
  return (
    <PagedList
      pages={pages}
      header={header}
      empty={t("directory.vihaar.empty")}
      renderItem={(entry) => <EntryCard entry={entry} />}
    />
  );
}
