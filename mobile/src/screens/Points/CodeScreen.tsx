import type { Redemption } from "@hub/contract/redemptions";
import { useTranslation } from "react-i18next";
import { useCancelCode, useCode } from "../../api/points.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { QrCode } from "../../components/QrCode";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { useParams } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { CodeCard, statusOf } from "./CodeCard";

function CodeDetails({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation();
  const cancel = useCancelCode();
  const { id, code, benefit, pointsPaid, createdAt } = redemption;
  const usable = statusOf(redemption) === "issued";

  async function askToCancel() {
    const sure = await confirm({
      title: t("points.code.cancel"),
      message: t("points.code.cancelEffect", { points: pointsPaid }),
      confirmLabel: t("points.code.cancel"),
      cancelLabel: t("points.code.keep"),
      destructive: true,
    });
    if (sure) cancel.fire({ params: { id } });
  }

  return (
    <>
      <CodeCard redemption={redemption}>
        {usable && <QrCode value={code} label={t("points.code.qr", { code })} />}
      </CodeCard>
      <Card>
        {!!benefit.description && <AppText>{benefit.description}</AppText>}
        {!!benefit.storeName && (
          <AppText variant="strong">{t("points.benefit.at", { store: benefit.storeName })}</AppText>
        )}
        <Fact label={t("points.code.paid")} value={String(pointsPaid)} />
        <Fact label={t("points.code.redeemedOn")} value={formatDate(createdAt)} />
      </Card>
      {usable && (
        <Button writes kind="danger" label={t("points.code.cancel")} busy={cancel.busy} onPress={askToCancel} />
      )}
    </>
  );
}

export default function CodeScreen() {
  const { t } = useTranslation();
  const code = useCode(useParams<"BenefitCode">().id);
  return (
    <Screen title={t("points.code.title")}>
      <QueryState query={code}>{(redemption) => <CodeDetails redemption={redemption} />}</QueryState>
    </Screen>
  );
}
