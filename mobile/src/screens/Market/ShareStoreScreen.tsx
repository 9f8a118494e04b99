import type { OwnStore } from "@hub/contract/stores";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useShareLink } from "../../api/market.api";
import { useEditStore, useMyStore } from "../../api/stores.api";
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
import { useAppNavigation } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";

function WaysToShare({ store, url }: { store: OwnStore; url: string }) {
  const { t } = useTranslation();
  const copy = async () => showToast(t((await setStringAsync(url)) ? "market.share.copied" : "common.unexpected"));
  return (
    <>
      <Card>
        <QrCode value={url} label={t("market.share.qr")} />
        <AppText variant="small" color="quiet" centered selectable>
          {url}
        </AppText>
        <Row wrap gap="sm">
          <Button grow kind="secondary" label={t("market.share.copy")} onPress={copy} />
          <Button grow kind="secondary" label={t("market.share.open")} onPress={() => openLink(url)} />
        </Row>
      </Card>
      <Button
        label={t("market.share.whatsApp")}
        onPress={() => openWhatsApp("", t("market.share.message", { store: store.name, url }))}
      />
      <Button kind="secondary" label={t("market.share.poster")} onPress={() => openLink(`${url}/poster`)} />
    </>
  );
}

function Sharing({ store }: { store: OwnStore }) {
  const { t } = useTranslation();
  const edit = useEditStore();
  const link = useShareLink(store.id);
  return (
    <>
      <Card>
        <SwitchRow
          writes
          label={t("market.share.switch")}
          hint={t("market.share.hint")}
          value={store.shared}
          onChange={(shared) => edit.fire({ params: { id: store.id }, body: { shared } })}
        />
      </Card>
      {store.status !== "active" && <Notice tone="waiting" text={t("market.share.notActive")} />}
      {store.shared ? (
        <QueryState query={link}>{({ url }) => <WaysToShare store={store} url={url} />}</QueryState>
      ) : (
        <Empty text={t("market.share.off")} />
      )}
    </>
  );
}

export default function ShareStoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const myStore = useMyStore();
  return (
    <Screen title={t("market.share.title")}>
      <QueryState query={myStore}>
        {(store) =>
          store ? (
            <Sharing store={store} />
          ) : (
            <Empty text={t("market.share.noStore")}>
              <Button label={t("market.invitation.open")} onPress={() => navigation.navigate("OpenStore")} />
            </Empty>
          )
        }
      </QueryState>
    </Screen>
  );
}
