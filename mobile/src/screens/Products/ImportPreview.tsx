import type { ImportResult, SheetCells } from "@hub/contract/product-sheets";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useImport, usePreviewImport, type ImportDraft } from "../../api/products.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { LimitNotice, ProductFailure } from "./LimitNotice";
import { PreviewRowCard } from "./PreviewRowCard";
import { RowFixDialog } from "./RowFixDialog";

const OUTCOME_ORDER = ["invalid", "update", "create", "leftOut"];

export interface Previewed {
  draft: ImportDraft;
  result: ImportResult;
}

interface Props extends Previewed {
  storeId: string;
  onChange: (previewed: Previewed | undefined) => void;
  onImported: () => void;
}

export function ImportPreview({ storeId, draft, result, onChange, onImported }: Props) {
  const { t } = useTranslation();
  const previewer = usePreviewImport(storeId);
  const importer = useImport(storeId);
  const [fixing, setFixing] = useState<number>();
  const [failure, setFailure] = useState<unknown>();
  const { created, updated, unchanged, errors, ignoredColumns, preview } = result;
  const errorOf = new Map(errors.map((error) => [error.row, error]));
  const rows = (preview?.rows ?? [])
    .map((row) => ({ ...row, id: String(row.row) }))
    .sort((a, b) => OUTCOME_ORDER.indexOf(a.outcome) - OUTCOME_ORDER.indexOf(b.outcome));
  const openRow = rows.find(({ row }) => row === fixing);

  function fix(row: number, edits: SheetCells | null) {
    const earlier = draft.fixes.find((other) => other.row === row);
    const cells = edits && { ...earlier?.cells, ...edits };
    const fixed = { ...draft, fixes: [...draft.fixes.filter((other) => other !== earlier), { row, cells }] };
    previewer.mutate(fixed, {
      onSuccess(next) {
        onChange({ draft: fixed, result: next });
        if (!next.errors.some((error) => error.row === row)) setFixing(undefined);
      },
    });
  }

  async function save() {
    const skips = errors.length > 0;
    const question = {
      title: t("products.import.skipQuestion", { count: errors.length }),
      confirmLabel: t("products.import.skipConfirm"),
    };
    if (skips && !(await confirm(question))) return;
    await importer.run(draft, skips).then((saved) => {
      showToast(t("products.import.done", { created: saved.created, updated: saved.updated }));
      onImported();
    }, setFailure);
  }

  async function startOver() {
    const question = {
      title: t("products.import.startOverQuestion"),
      confirmLabel: t("products.import.startOver"),
      destructive: true,
    };
    if (draft.fixes.length === 0 || (await confirm(question))) onChange(undefined);
  }

  const latest = useRef(draft);
  useEffect(() => void (latest.current = draft), [draft]);
  const { mutateAsync: previewAgain } = previewer;
  // The list calls this on coming back, as from buying a bigger plan, but also whenever it is a new function.
  const refetch = useCallback(() => {
    const asked = latest.current;
    return previewAgain(asked).then(
      (next) => asked === latest.current && onChange({ draft: asked, result: next }),
      setFailure,
    );
  }, [previewAgain, onChange]);

  const header = (
    <>
      <Row wrap gap="sm">
        {errors.length > 0 && <Badge tone="danger" label={t("products.import.toFix", { number: errors.length })} />}
        {created > 0 && <Badge tone="good" label={t("products.import.created", { number: created })} />}
        {updated > 0 && <Badge tone="waiting" label={t("products.import.updated", { number: updated })} />}
        {unchanged > 0 && <Badge label={t("products.import.unchanged", { number: unchanged })} />}
      </Row>
      <AppText color="quiet">{t("products.import.previewIntro")}</AppText>
      {ignoredColumns.length > 0 && (
        <Notice tone="waiting" text={t("products.import.ignored", { columns: ignoredColumns.join(", ") })} />
      )}
      {preview && preview.excess > 0 && <LimitNotice limit={preview.limit} excess={preview.excess} />}
    </>
  );

  const footer = (
    <>
      <ProductFailure error={failure} />
      <Button
        writes
        label={t("products.import.save", { count: created + updated })}
        busy={importer.busy}
        disabled={created + updated === 0 || previewer.isPending || preview?.excess !== 0}
        onPress={save}
      />
    </>
  );

  return (
    <Screen
      list
      title={t("products.import.previewTitle")}
      footer={footer}
      action={<Button kind="plain" label={t("products.import.startOver")} onPress={startOver} />}
    >
      <PagedList
        pages={{ data: result, items: rows, error: null, isFetching: false, refetch }}
        header={header}
        empty={t("products.import.nothing")}
        renderItem={(row) => (
          <PreviewRowCard row={row} error={errorOf.get(row.row)} onPress={() => setFixing(row.row)} />
        )}
      />
      {openRow && (
        <RowFixDialog
          row={openRow}
          error={errorOf.get(openRow.row)}
          busy={previewer.isPending}
          failure={previewer.error}
          onFix={(edits) => fix(openRow.row, edits)}
          onClose={() => setFixing(undefined)}
        />
      )}
    </Screen>
  );
}
