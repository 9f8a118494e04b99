import { formatRupees } from "@hub/contract/money";
import type { UnmatchedMoney } from "@hub/contract/treasury";
import { useTranslation } from "react-i18next";
import { useResolveUnmatched, useUnmatchedMoney } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { askReason } from "../../store/dialog.store";

function UnmatchedCard({ money }: { money: UnmatchedMoney }) {
  const { t } = useTranslation();
  const resolving = useResolveUnmatched();
  const { id, cause, reference, storeName, note, resolution } = money;

  async function resolve() {
    await askReason({
      title: t("stores.unmatched.resolve"),
      message: t("stores.unmatched.resolveHint"),
      fieldLabel: t("stores.unmatched.resolution"),
      confirmLabel: t("common.save"),
      send: (reason) => resolving.run({ params: { id }, body: { reason } }),
    });
  }

  return (
    <Card>
      <Row spread wrap gap="xs">
        <AppText variant="heading">{formatRupees(money.amountMinor)}</AppText>
        <Badge
          tone={resolution ? "good" : "waiting"}
          label={t(resolution ? "stores.unmatched.resolved" : "stores.unmatched.open")}
        />
      </Row>
      <AppText>{note ?? t(`stores.unmatched.causes.${cause}`)}</AppText>
      <Fact label={t("stores.unmatched.listedOn")} value={formatDate(money.createdAt)} />
      {storeName && <Fact label={t("stores.admin.store")} value={storeName} />}
      {reference && <Fact label={t("stores.payment.reference")} value={reference} />}
      {resolution ? (
        <Fact label={t("stores.unmatched.resolution")} value={resolution} />
      ) : (
        <Button writes kind="secondary" label={t("stores.unmatched.resolve")} onPress={resolve} />
      )}
    </Card>
  );
}

export default function UnmatchedMoneyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = <Button label={t("stores.unmatched.add")} onPress={() => navigation.navigate("NoteUnmatched")} />;
  return (
    <Screen list title={t("stores.unmatched.title")} footer={footer}>
      <PagedList
        pages={useUnmatchedMoney()}
        empty={t("stores.unmatched.empty")}
        renderItem={(money) => <UnmatchedCard money={money} />}
      />
    </Screen>
  );
}
