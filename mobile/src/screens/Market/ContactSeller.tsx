import { formatPhone } from "@hub/contract/phone";
import type { Product } from "@hub/contract/products";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChatBubbleLeftEllipsisIcon from "react-native-heroicons/outline/ChatBubbleLeftEllipsisIcon";
import PhoneIcon from "react-native-heroicons/outline/PhoneIcon";
import { countVisit } from "../../api/market.api";
import { useCommunity } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { callPhone, openWhatsApp } from "../../device/links";
import { productWords } from "./product-words";

interface Props {
  store: { id: string; name: string; phone: string };
  product?: Product;
}

export function ContactSeller({ store, product }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const community = useCommunity().data?.name ?? "";
  const message = product
    ? t("market.contact.aboutProduct", { community, ...productWords(product) })
    : t("market.contact.aboutStore", { community, store: store.name });

  function contactBy(open: () => Promise<unknown>) {
    countVisit(store.id, { kind: "contact", productId: product?.id });
    setChoosing(false);
    void open();
  }

  return (
    <>
      <Button label={t("market.contact.button")} onPress={() => setChoosing(true)} />
      {choosing && (
        <Dialog
          footer={<Button kind="plain" label={t("common.cancel")} onPress={() => setChoosing(false)} />}
          title={store.name}
          onClose={() => setChoosing(false)}
        >
          <AppText variant="strong" selectable>
            {formatPhone(store.phone)}
          </AppText>
          <AppText color="quiet">{t("market.contact.direct")}</AppText>
          <Button
            icon={ChatBubbleLeftEllipsisIcon}
            label={t("market.contact.whatsApp")}
            onPress={() => contactBy(() => openWhatsApp(store.phone, message))}
          />
          <Button
            kind="secondary"
            icon={PhoneIcon}
            label={t("common.call")}
            onPress={() => contactBy(() => callPhone(store.phone))}
          />
        </Dialog>
      )}
    </>
  );
}
