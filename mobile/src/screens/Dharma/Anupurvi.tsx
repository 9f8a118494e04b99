import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChevronLeftIcon from "react-native-heroicons/outline/ChevronLeftIcon";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import { AppText } from "../../components/AppText";
import { Button, IconButton } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { Tappable } from "../../components/Tappable";
import { FONT_SIZE, useReading } from "../../store/reading.store";
import { colors } from "../../theme/colors";
import { radius } from "../../theme/metrics";
import { PINNED_TEXT_GROWTH, textSize, useTextGrowth } from "../../theme/typography";

const COLUMNS = 5;

type Digit = "1" | "2" | "3" | "4" | "5";

/** Where the reader is in the tables. It moves only by a tap. Null if there is no table. */
export function useRecitation(tables: string[][]) {
  const [{ table, cell }, setPlace] = useState({ table: 0, cell: 0 });
  const rows = tables[table];
  if (!rows) return null;
  const digits = rows.join("");
  const endOfTable = cell === digits.length - 1;
  const openTable = (index: number) => setPlace({ table: index, cell: 0 });
  const chooseCell = (index: number) => setPlace({ table, cell: index });
  return {
    table,
    total: tables.length,
    rows,
    cell,
    digit: digits.charAt(cell) as Digit,
    finished: endOfTable && table === tables.length - 1,
    openTable,
    chooseCell,
    advance: () => (endOfTable ? openTable((table + 1) % tables.length) : chooseCell(cell + 1)),
  };
}

/** Stops growing where a whole table and its line would no longer fit on a phone. */
function useTableText() {
  const size = Math.min(useReading().fontSize * useTextGrowth(), FONT_SIZE.max);
  return { allowFontScaling: false, style: textSize(size, 1.35, 1) };
}

interface Props {
  recitation: NonNullable<ReturnType<typeof useRecitation>>;
}

export function AnupurviTable({ recitation: { table, total, rows, cell, openTable, chooseCell } }: Props) {
  const { t } = useTranslation();
  const tableText = useTableText();
  const name = t("directory.anupurvi.table", { number: table + 1, total });
  return (
    <Column gap="xs">
      <Row spread>
        <IconButton
          icon={ChevronLeftIcon}
          label={t("directory.anupurvi.previous")}
          disabled={table === 0}
          onPress={() => openTable(table - 1)}
        />
        <AppText variant="heading" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
          {name}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          label={t("directory.anupurvi.next")}
          disabled={table === total - 1}
          onPress={() => openTable(table + 1)}
        />
      </Row>
      <Column gap="xs" role="radiogroup" aria-label={name}>
        {rows.map((digits, row) => (
          <Row key={row} gap="xs">
            {Array.from(digits, (digit, column) => {
              const index = row * COLUMNS + column;
              return (
                <Tappable
                  key={column}
                  role="radio"
                  aria-checked={index === cell}
                  aria-label={t("directory.anupurvi.cell", { row: row + 1, column: column + 1, digit })}
                  onPress={() => chooseCell(index)}
                  style={[styles.cell, index === cell && styles.chosen]}
                >
                  <AppText variant="strong" color={index === cell ? "onAction" : "text"} {...tableText}>
                    {digit}
                  </AppText>
                </Tappable>
              );
            })}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

export function RecitationControls({ recitation: { digit, finished, advance } }: Props) {
  const { t } = useTranslation();
  const tableText = useTableText();
  return (
    <>
      <AppText variant="strong" centered aria-live="polite" {...tableText}>
        {t(`directory.anupurvi.lines.line${digit}`)}
      </AppText>
      <Button label={t(finished ? "directory.anupurvi.again" : "directory.anupurvi.nextNumber")} onPress={advance} />
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
});
