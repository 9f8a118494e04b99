import { BULK_ACTIONS, type BulkAction } from "@hub/contract/products";
import { t } from "i18next";
import { useState } from "react";
import TrashIcon from "react-native-heroicons/outline/TrashIcon";
import { useBulkChange } from "../../api/products.api";
import { Button, IconButton } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Row } from "../../components/Layout";
import { confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { ProductFailure } from "./LimitNotice";

const EDITS = BULK_ACTIONS.filter((action) => action !== "delete");

export const confirmDeleting = (count: number) =>
  confirm({
    title: t("products.deleteQuestion", { count }),
    message: t("products.deleteEffect"),
    confirmLabel: t("common.delete"),
    destructive: true,
  });

export function BulkActions({ storeId, ids, onDone }: { storeId: string; ids: string[]; onDone: () => void }) {
  const change = useBulkChange();
  const [choosing, setChoosing] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const label = ids.length > 0 ? t("products.changeMany", { count: ids.length }) : t("products.tapToSelect");

  async function apply(action: BulkAction) {
    setChoosing(false);
    if (action === "delete" && !(await confirmDeleting(ids.length))) return;
    await change.run({ params: { id: storeId }, body: { action, ids } }).then(({ count }) => {
      showToast(t(action === "delete" ? "products.deleted" : "products.changed", { count }));
      onDone();
    }, setFailure);
  }

  return (
    <>
      <ProductFailure error={failure} />
      <Row gap="sm">
        <Button
          grow
          writes
          label={label}
          disabled={ids.length === 0}
          busy={change.busy}
          onPress={() => setChoosing(true)}
        />
        {/* Outside the dialog, since iOS may not show the question while another dialog is closing. */}
        <IconButton
          writes
          icon={TrashIcon}
          color="danger"
          label={t("common.delete")}
          disabled={ids.length === 0 || change.busy}
          onPress={() => apply("delete")}
        />
      </Row>
      {choosing && (
        <Dialog
          title={label}
          onClose={() => setChoosing(false)}
          footer={<Button kind="plain" label={t("common.cancel")} onPress={() => setChoosing(false)} />}
        >
          {EDITS.map((action) => (
            <Button
              key={action}
              writes
              kind="secondary"
              label={t(`products.bulk.${action}`)}
              onPress={() => apply(action)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
