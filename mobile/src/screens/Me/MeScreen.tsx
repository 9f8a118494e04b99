import { useTranslation } from "react-i18next";
import { useMe, useNotifications } from "../../api/members.api";
import { useCounterStanding, useRenewalRequest, useRequestRenewal, useUnusedCodes } from "../../api/points.api";
import { useMyStore } from "../../api/stores.api";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { formatPoints } from "../../format/points";
import { AreaMenu } from "../../navigation/AreaMenu";
import { useAppNavigation } from "../../navigation/hooks";
import { CodeCard, statusOf } from "../Points/CodeCard";
import { StoreBadge } from "../Stores/StatusBadges";
import { cardHasExpired, MembershipCard } from "./MembershipCard";

function RenewalOffer() {
  const { t } = useTranslation();
  const requestedAt = useRenewalRequest().data?.requestedAt;
  const request = useRequestRenewal();
  return requestedAt ? (
    <Notice tone="waiting" text={t("points.renewal.requested", { date: formatDate(requestedAt) })} />
  ) : (
    <Button writes label={t("points.renewal.request")} busy={request.busy} onPress={() => request.fire({})} />
  );
}

export default function MeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const store = useMyStore().data;
  const isPartner = useCounterStanding(store !== null).data?.partner;
  const code = useUnusedCodes().items?.find((redemption) => statusOf(redemption) === "issued");
  const unread = useNotifications().data?.pages[0]?.unread;
  const trailing = {
    Points: me.data && <Badge label={formatPoints(me.data.points)} />,
    MyStore: store && <StoreBadge status={store.status} />,
  };
  return (
    <Screen title={t("tabs.Me")}>
      <QueryState query={me}>{(profile) => <MembershipCard me={profile} />}</QueryState>
      {me.data && cardHasExpired(me.data.card) && <RenewalOffer />}
      {code && <CodeCard redemption={code} onPress={() => navigation.navigate("BenefitCode", { id: code.id })} />}
      <Card look="menu">
        <AreaMenu place="me" trailing={trailing} />
        {isPartner && (
          <MenuRow label={t("points.counter.title")} onPress={() => navigation.navigate("BenefitCounter")} />
        )}
        <MenuRow
          label={t("me.notifications")}
          trailing={!!unread && <Badge tone="waiting" label={String(unread)} />}
          onPress={() => navigation.navigate("Notifications")}
        />
        <MenuRow label={t("me.settings")} onPress={() => navigation.navigate("Settings")} />
        {me.data?.role === "admin" && <MenuRow label={t("me.admin")} onPress={() => navigation.navigate("Admin")} />}
      </Card>
    </Screen>
  );
}
