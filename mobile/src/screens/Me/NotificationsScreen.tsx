import type { Notification } from "@hub/contract/notifications";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { markNotificationsRead, useNotifications } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { formatDateTime } from "../../format/dates";
import { EVENT_RULES } from "../../navigation/areas";
import { navigate } from "../../navigation/navigation-ref";

function NotificationCard({ notification: { type, data, read, createdAt } }: { notification: Notification }) {
  const { t } = useTranslation();
  const { describe, open } = EVENT_RULES[type] ?? {};
  return (
    <Card onPress={open && (() => open(navigate, data))}>
      <AppText variant={read ? "body" : "strong"}>{describe?.(data)}</AppText>
      <Row spread>
        <AppText variant="small" color="quiet">
          {formatDateTime(createdAt)}
        </AppText>
        {!read && <Badge tone="waiting" label={t("me.unread")} />}
      </Row>
    </Card>
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const pages = useNotifications();
  const newestUnreadId = pages.items?.find(({ read }) => !read)?.id;

  // They stay marked as new for as long as the member looks at them.
  useEffect(() => () => void (newestUnreadId && markNotificationsRead(newestUnreadId)), [newestUnreadId]);

  return (
    <Screen list title={t("me.notifications")}>
      <PagedList
        pages={{ ...pages, items: pages.items?.filter(({ type }) => EVENT_RULES[type]?.describe) }}
        empty={t("me.noNotifications")}
        renderItem={(notification) => <NotificationCard notification={notification} />}
      />
    </Screen>
  );
}
