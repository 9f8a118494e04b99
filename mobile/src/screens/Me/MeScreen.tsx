import { useTranslation } from "react-i18next";
import { useMe, useNotifications } from "../../api/members.api";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { AreaMenu } from "../../navigation/AreaMenu";
import { useAppNavigation } from "../../navigation/hooks";
import { MembershipCard } from "./MembershipCard";

export default function MeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const unread = useNotifications().data?.pages[0]?.unread;
  return (
    <Screen title={t("tabs.Me")}>
      <QueryState query={me}>{(profile) => <MembershipCard me={profile} />}</QueryState>
      <Card look="menu">
        <AreaMenu place="me" />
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
