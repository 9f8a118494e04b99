import { SHEET_COLUMNS, type PreviewRow, type RowError, type SheetCells } from "@hub/contract/product-sheets";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeProblem } from "../../api/failure";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { TextField } from "../../components/TextField";
import { FormDialog } from "../../forms/FormDialog";

const ALWAYS_OFFERED = ["name", "price", "unit"];

interface Props {
  row: PreviewRow;
  error?: RowError;
  /** Takes the changed cells, or null to leave the row out. */
  onFix: (cells: SheetCells | null) => void;
  onClose: () => void;
  busy: boolean;
  failure: unknown;
}

export function RowFixDialog({ row, error, onFix, onClose, busy, failure }: Props) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<SheetCells>({});
  const columns = SHEET_COLUMNS.filter(
    (column) => ALWAYS_OFFERED.includes(column) || column in row.cells || column === error?.column,
  );

  return (
    <FormDialog
      form={{ busy, failure }}
      saveLabel={t("products.import.useRow")}
      onSave={() => onFix(edits)}
      title={t("products.import.row", { number: row.row })}
      onClose={onClose}
    >
      {row.line && <AppText color="quiet">{row.line}</AppText>}
      {error && !error.column && <Notice tone="danger" text={describeProblem(error.problem)} />}
      {columns.map((column) => (
        <TextField
          key={column}
          label={t(`products.columns.${column}`)}
          inputMode={column === "price" || column === "mrp" ? "decimal" : "text"}
          multiline={column === "description"}
          value={edits[column] ?? row.cells[column] ?? ""}
          problem={error?.column === column ? error.problem : undefined}
          onChange={(typed) => setEdits({ ...edits, [column]: typed })}
        />
      ))}
      <Button
        writes
        kind="secondary"
        label={t("products.import.leaveOut")}
        disabled={busy}
        onPress={() => onFix(null)}
      />
    </FormDialog>
  );
}
