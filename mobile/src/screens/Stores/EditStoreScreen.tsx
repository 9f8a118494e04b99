import type { OwnStore } from "@hub/contract/stores";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEditStore } from "../../api/stores.api";
import { FormScreen } from "../../forms/FormScreen";
import { changesOf } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { showToast } from "../../store/toast.store";
import { StoreFields, useStoreForm, withUploadedLogo } from "./StoreFields";
import { WithMyStore } from "./StoreGates";

function StoreEditor({ store }: { store: OwnStore }) {
  const { t } = useTranslation();
  const [opened] = useState(store);
  const form = useStoreForm(opened);
  const edit = useEditStore();
  const leave = useLeaveGuard(form.edited);

  const save = form.submit(async (values) => {
    await edit.run({ params: { id: opened.id }, body: changesOf(opened, await withUploadedLogo(values)) });
    showToast(t("common.saved"));
    leave();
  });

  return (
    <FormScreen title={t("stores.editDetails")} form={form} onSave={save}>
      <StoreFields control={form.control} />
    </FormScreen>
  );
}

export default function EditStoreScreen() {
  const { t } = useTranslation();
  return <WithMyStore title={t("stores.editDetails")}>{(store) => <StoreEditor store={store} />}</WithMyStore>;
}
