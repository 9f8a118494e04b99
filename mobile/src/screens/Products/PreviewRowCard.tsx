import { formatRupees, parseRupees } from "@hub/contract/money";
import { SHEET_COLUMNS, type PreviewRow, type RowError, type SheetColumn } from "@hub/contract/product-sheets";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { describeRowError } from "./import-words";

const TONES = { create: "good", update: "waiting", invalid: "danger", leftOut: "neutral" } as const;

/** A price is shown as it was understood, so that a misreading can be seen. */
function shownCell(column: SheetColumn, typed = ""): string {
  const price = column === "price" || column === "mrp" ? parseRupees(typed) : undefined;
  return price && "paise" in price ? formatRupees(price.paise) : typed;
}

export function PreviewRowCard({ row, error, onPress }: { row: PreviewRow; error?: RowError; onPress: () => void }) {
  const { t } = useTranslation();
  const { cells, before, outcome } = row;
  const facts = [shownCell("price", cells.price), cells.unit, cells.sku].filter(Boolean).join(" · ");
  const changes = SHEET_COLUMNS.filter((column) => before?.[column] !== undefined);

  return (
    <Card onPress={onPress}>
      <Row wrap spread gap="xs">
        <AppText variant="small" color="quiet">
          {t("products.import.row", { number: row.row })}
        </AppText>
        <Badge tone={TONES[outcome]} label={t(`products.import.outcomes.${outcome}`)} />
      </Row>
      <AppText variant="strong" numberOfLines={2}>
        {(error && row.line) || row.product || cells.name || t("products.import.noName")}
      </AppText>
      {!before && facts !== "" && <AppText numberOfLines={2}>{facts}</AppText>}
      {changes.map((column) => (
        <AppText key={column} numberOfLines={3}>
          {t(`products.columns.${column}`)}: {shownCell(column, before?.[column]) || "–"} →{" "}
          {shownCell(column, cells[column]) || "–"}
        </AppText>
      ))}
      {error && (
        <AppText variant="label" color="danger">
          {describeRowError(error)}
        </AppText>
      )}
    </Card>
  );
}
