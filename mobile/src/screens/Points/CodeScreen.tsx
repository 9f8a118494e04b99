import type { Redemption } from "@hub/contract/redemptions";
import { useTranslation } from "react-i18next";
import { useCancelCode, useCode } from "../../api/points.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { MenuRow } from "../../components/MenuRow";
import { Notice } from "../../components/Notice";
import { QrCode } from "../../components/QrCode";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { counted, formatPoints } from "../../format/points";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { CodeCard, statusOf } from "./CodeCard";

function CodeDetails({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cancel = useCancelCode();
  const { id, code, benefit, pointsPaid, createdAt } = redemption;
  const { description, storeId, storeName } = benefit;
  const status = statusOf(redemption);
  const usable = status === "issued";

  async function askToCancel() {
    const sure = await confirm({
      title: t("points.code.cancelQuestion"),
      message: pointsPaid > 0 ? t("points.code.cancelEffect", counted(pointsPaid)) : t("points.code.cancelFreeEffect"),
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
      {!usable && status !== "used" && pointsPaid > 0 && <Notice text={t("points.code.refunded")} />}
      {storeId && storeName && (
        <Card look="menu">
          <MenuRow
            label={t("points.benefit.at", { store: storeName })}
            onPress={() => navigation.navigate("Store", { id: storeId })}
          />
        </Card>
      )}
      <Card>
        {!!description && <AppText>{description}</AppText>}
        <Fact label={t("points.code.paid")} value={formatPoints(pointsPaid)} />
        <Fact label={t("points.code.issuedOn")} value={formatDate(createdAt)} />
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
