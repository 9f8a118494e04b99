import { useTranslation } from "react-i18next";
import { replyOf } from "../../api/failure";
import { Button } from "../../components/Button";
import { ErrorNotice, Notice } from "../../components/Notice";
import { useAppNavigation } from "../../navigation/hooks";
import { useCanPurchase } from "../../api/stores.api";

export const limitIn = (error: unknown) =>
  replyOf(error)?.error === "PRODUCT_LIMIT_REACHED" ? Number(replyOf(error)?.details?.limit) : undefined;

/** With `excess`, it is about an import that has that many products too many. */
export function LimitNotice({ limit, excess }: { limit: number; excess?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPurchase = useCanPurchase();
  const text = excess ? t("products.import.overLimit", { limit, excess }) : t("products.limitReached", { limit });
  return (
    <Notice tone="danger" text={text}>
      {canPurchase && (
        <Button kind="secondary" label={t("products.biggerPlan")} onPress={() => navigation.navigate("ChangePlan")} />
      )}
    </Notice>
  );
}

export function ProductFailure({ error }: { error: unknown }) {
  const limit = limitIn(error);
  return limit ? <LimitNotice limit={limit} /> : <ErrorNotice error={error} />;
}
