import { useTranslation } from "react-i18next";
import FlagIcon from "react-native-heroicons/outline/FlagIcon";
import { useReport } from "../../api/moderation.api";
import { useMyStore } from "../../api/stores.api";
import { IconButton } from "../../components/Button";

export function ReportButton({ storeId, productId }: { storeId: string; productId?: string }) {
  const { t } = useTranslation();
  const report = useReport();
  const isMine = useMyStore().data?.id === storeId;
  const target = productId ? "product" : "store";
  if (isMine) return null;
  return (
    <IconButton
      writes
      icon={FlagIcon}
      color="quiet"
      label={t(`market.report.${target}`)}
      onPress={() => report(target, productId ?? storeId)}
    />
  );
}
