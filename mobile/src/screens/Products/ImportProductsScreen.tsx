import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePreviewImport, type ImportSource } from "../../api/products.api";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { WithMyStore } from "../Stores/StoreGates";
import { describeRowError, sheetFaultIn } from "./import-words";
import { ImportPreview, type Previewed } from "./ImportPreview";
import { ImportSources } from "./ImportSources";

function Importer({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [previewed, setPreviewed] = useState<Previewed>();
  const previewer = usePreviewImport(storeId);
  const leave = useLeaveGuard(text !== "" || !!previewed?.draft.fixes.length);

  function preview(source: ImportSource) {
    const draft = { source, fixes: [] };
    previewer.mutate(draft, { onSuccess: (result) => setPreviewed({ draft, result }) });
  }

  if (previewed)
    return <ImportPreview storeId={storeId} {...previewed} onChange={setPreviewed} onImported={() => leave()} />;

  const fault = sheetFaultIn(previewer.error);
  const failure = fault ? (
    <Notice tone="danger" text={describeRowError(fault)} />
  ) : (
    <ErrorNotice error={previewer.error} />
  );
  return (
    <Screen title={t("products.import.title")} footer={previewer.error && failure}>
      <ImportSources storeId={storeId} text={text} onType={setText} busy={previewer.isPending} onChoose={preview} />
    </Screen>
  );
}

export default function ImportProductsScreen() {
  const { t } = useTranslation();
  return <WithMyStore title={t("products.import.title")}>{(store) => <Importer storeId={store.id} />}</WithMyStore>;
}
