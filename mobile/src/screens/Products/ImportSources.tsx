import { problem } from "@hub/contract/problems";
import { MAX_PASTED_CHARACTERS, MAX_SHEET_BYTES } from "@hub/contract/product-sheets";
import { useTranslation } from "react-i18next";
import ArrowDownTrayIcon from "react-native-heroicons/outline/ArrowDownTrayIcon";
import { useProductExport, useSheetTemplate, type ImportSource } from "../../api/products.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { TextField } from "../../components/TextField";
import { pickDocument } from "../../device/pick-document";

interface Props {
  storeId: string;
  text: string;
  onType: (text: string) => void;
  busy: boolean;
  onChoose: (source: ImportSource) => void;
  onTooLarge: () => void;
}

export function ImportSources({ storeId, text, onType, busy, onChoose, onTooLarge }: Props) {
  const { t } = useTranslation();
  const template = useSheetTemplate();
  const everything = useProductExport();
  const isTooLong = text.length > MAX_PASTED_CHARACTERS;

  async function chooseFile() {
    // Phones give CSV files many types, so any file may be picked and the server judges its content.
    const picked = await pickDocument(["*/*"]);
    if (!picked) return;
    const { size = 0, ...file } = picked;
    if (size > MAX_SHEET_BYTES) onTooLarge();
    else onChoose({ file });
  }

  return (
    <>
      <Card>
        <AppText variant="heading">{t("products.import.sheetTitle")}</AppText>
        <AppText>{t("products.import.sheetIntro")}</AppText>
        <Button writes label={t("products.import.chooseFile")} busy={busy} onPress={chooseFile} />
        <Button
          kind="plain"
          label={t("products.import.template")}
          busy={template.busy}
          onPress={() => template.save({}, "product-template.csv")}
        />
      </Card>
      <Card>
        <TextField
          multiline
          numberOfLines={4}
          label={t("products.import.paste")}
          hint={t("products.import.pasteHint")}
          problem={isTooLong ? problem("tooLong", MAX_PASTED_CHARACTERS) : undefined}
          value={text}
          onChange={onType}
        />
        <Button
          writes
          kind="secondary"
          label={t("products.import.readList")}
          disabled={busy || isTooLong || !text.trim()}
          onPress={() => onChoose({ text })}
        />
      </Card>
      <Button
        kind="secondary"
        icon={ArrowDownTrayIcon}
        label={t("products.import.export")}
        busy={everything.busy}
        onPress={() => everything.save({ params: { id: storeId } }, "products.csv")}
      />
    </>
  );
}
