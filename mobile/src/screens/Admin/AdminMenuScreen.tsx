import { useTranslation } from "react-i18next";
import { isRefusal } from "../../api/failure";
import { useSetupSteps } from "../../api/operations.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { useQueryFallback } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { AreaMenu } from "../../navigation/AreaMenu";
import { SetupList } from "./SetupList";

/** Each lists the menu entries whose order lies in its range. */
const SECTIONS = [
  { name: "members", from: 0, to: 19 },
  { name: "stores", from: 20, to: 29 },
  { name: "review", from: 30, to: 69 },
  { name: "publish", from: 70, to: 79 },
  { name: "community", from: 80, to: 99 },
] as const;

export default function AdminMenuScreen() {
  const { t } = useTranslation();
  const setup = useSetupSteps();
  const fallback = useQueryFallback(setup);
  if (isRefusal(setup.error)) return <Screen title={t("me.admin")}>{fallback}</Screen>;
  return (
    <Screen title={t("me.admin")}>
      {!!setup.data?.remaining.length && <SetupList steps={setup.data.remaining} />}
      {SECTIONS.map(({ name, ...orders }) => (
        <Column key={name} gap="xs">
          <AppText role="heading" aria-level={2} variant="label" color="quiet">
            {t(`operations.sections.${name}`)}
          </AppText>
          <Card look="menu">
            <AreaMenu place="admin" orders={orders} />
          </Card>
        </Column>
      ))}
    </Screen>
  );
}
