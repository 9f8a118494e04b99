import type { OwnStore } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { useShareLink } from "../../api/market.api";
import { useEditStore } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QrCode } from "../../components/QrCode";
import { Empty, QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SwitchRow } from "../../components/SwitchRow";
import { openLink, openWhatsApp } from "../../device/links";
import { copyText } from "../Stores/copy-text";
import { WithMyStore } from "../Stores/StoreGates";

function LinkCard({ name, url }: { name: string; url: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="strong" centered>
        {name}
      </AppText>
      <QrCode value={url} label={t("market.share.qr")} />
      <Row wrap gap="sm">
        <Button grow kind="secondary" label={t("market.share.copy")} onPress={() => copyText(url)} />
        <Button grow kind="secondary" label={t("market.share.open")} onPress={() => openLink(url)} />
      </Row>
      <Button kind="secondary" label={t("market.share.poster")} onPress={() => openLink(`${url}/poster`)} />
    </Card>
  );
}

function Sharing({ store: { id, name, shared, status } }: { store: OwnStore }) {
  const { t } = useTranslation();
  const edit = useEditStore();
  const link = useShareLink(id);
  const url = link.data?.url;
  const footer = shared && status === "active" && url && (
    <Button
      label={t("market.share.whatsApp")}
      onPress={() => openWhatsApp("", t("market.share.message", { store: name, url }))}
    />
  );
  return (
    <Screen title={t("stores.shareStore")} footer={footer}>
      <Card>
        <SwitchRow
          writes
          label={t("market.share.switch")}
          hint={t("market.share.hint")}
          value={shared}
          onChange={(wanted) => edit.fire({ params: { id }, body: { shared: wanted } })}
        />
      </Card>
      {status !== "active" && <Notice tone="waiting" text={t("market.share.notActive")} />}
      {shared ? (
        <QueryState query={link}>{(loaded) => <LinkCard name={name} url={loaded.url} />}</QueryState>
      ) : (
        <Empty text={t("market.share.off")} />
      )}
    </Screen>
  );
}

export default function ShareStoreScreen() {
  const { t } = useTranslation();
  return <WithMyStore title={t("stores.shareStore")}>{(store) => <Sharing store={store} />}</WithMyStore>;
}
