import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreviewImport, type ImportSource } from "../../api/products.api";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { WithMyStore } from "../Stores/StoreGates";
import { describeSheetLimits, describeUnreadSheet } from "./import-words";
import { ImportPreview, type Previewed } from "./ImportPreview";
import { ImportSources } from "./ImportSources";

function Importer({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [previewed, setPreviewed] = useState<Previewed>();
  const [trouble, setTrouble] = useState<string>();
  const previewer = usePreviewImport(storeId);
  const leave = useLeaveGuard(text !== "" || previewed !== undefined);

  function preview(source: ImportSource) {
    const draft = { source, fixes: [] };
    setTrouble(undefined);
    previewer.mutate(draft, {
      onSuccess: (result) => setPreviewed({ draft, result }),
      onError: (error) => setTrouble(describeUnreadSheet(error)),
    });
  }

  if (previewed)
    return <ImportPreview storeId={storeId} {...previewed} onChange={setPreviewed} onImported={() => leave()} />;

  return (
    <Screen title={t("products.import.open")} footer={trouble && <Notice tone="danger" text={trouble} />}>
      <ImportSources
        storeId={storeId}
        text={text}
        onType={setText}
        busy={previewer.isPending}
        onChoose={preview}
        onTooLarge={() => setTrouble(describeSheetLimits())}
      />
    </Screen>
  );
}

export default function ImportProductsScreen() {
  const { t } = useTranslation();
  return <WithMyStore title={t("products.import.open")}>{(store) => <Importer storeId={store.id} />}</WithMyStore>;
}
