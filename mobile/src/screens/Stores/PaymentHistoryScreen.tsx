import { useTranslation } from "react-i18next";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import { usePaymentHistory } from "../../api/payments.api";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { PaymentHeading } from "./PaymentFacts";
import { WithMyStore } from "./StoreGates";

function History({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen list title={t("stores.history.title")}>
      <PagedList
        pages={usePaymentHistory(storeId)}
        empty={t("stores.history.empty")}
        renderItem={(payment) => (
          <Card onPress={() => navigation.navigate("Payment", { id: payment.id })}>
            <Row>
              <Column grow gap="sm">
                <PaymentHeading payment={payment} />
              </Column>
              <ChevronRightIcon color={colors.quiet} size={18} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

export default function PaymentHistoryScreen() {
  const { t } = useTranslation();
  return <WithMyStore title={t("stores.history.title")}>{({ id }) => <History storeId={id} />}</WithMyStore>;
}
