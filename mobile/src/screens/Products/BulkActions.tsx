import { BULK_ACTIONS, type BulkAction } from "@hub/contract/products";
import { t } from "i18next";
import { useState } from "react";
import { useBulkChange } from "../../api/products.api";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { ProductFailure } from "./LimitNotice";

export const confirmDeleting = (count: number) =>
  confirm({
    title: t("products.deleteQuestion", { count }),
    message: t("products.deleteEffect"),
    confirmLabel: t("common.delete"),
    destructive: true,
  });

export function BulkActions({ storeId, ids, onDone }: { storeId: string; ids: string[]; onDone: () => void }) {
  const change = useBulkChange();
  const [failure, setFailure] = useState<unknown>();

  async function apply(action: BulkAction) {
    if (action === "delete" && !(await confirmDeleting(ids.length))) return;
    await change.run({ params: { id: storeId }, body: { action, ids } }).then(({ count }) => {
      showToast(t(action === "delete" ? "products.deleted" : "products.changed", { count }));
      onDone();
    }, setFailure);
  }

  return (
    <>
      <ProductFailure error={failure} />
      <Row wrap gap="sm">
        {BULK_ACTIONS.map((action) => (
          <Button
            key={action}
            grow
            writes
            kind={action === "delete" ? "danger" : "secondary"}
            label={t(`products.bulk.${action}`)}
            disabled={ids.length === 0 || change.busy}
            onPress={() => apply(action)}
          />
        ))}
      </Row>
    </>
  );
}
