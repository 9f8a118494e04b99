import { contentEndpoints, contentFields, sortOrder, type ContentItem } from "@hub/contract/dharma";
import { typedNumber } from "@hub/contract/fields";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormChoice, FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { currentLanguage } from "../../i18n/languages";
import { RecordForm } from "../Admin/records/RecordForm";
import { RecordLoader, type EditorProps } from "../Admin/records/RecordLoader";
import { kindOptions, LANGUAGE_OPTIONS } from "./dharma-options";

const schema = contentFields.extend({
  sort: typedNumber(sortOrder),
  source: contentFields.shape.source.unwrap().unwrap(),
});

function ContentEditor({ record, title }: EditorProps<ContentItem>) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    kind: record?.kind ?? "knowledge",
    language: record?.language ?? currentLanguage(),
    title: record?.title ?? "",
    body: record?.body ?? "",
    source: record?.source ?? "",
    sort: String(record?.sort ?? 0),
  });
  const { control } = form;
  const bodyHint = useWatch({ control, name: "kind" }) === "anupurvi" ? t("directory.dharma.anupurviHint") : undefined;
  return (
    <RecordForm
      title={title}
      endpoints={contentEndpoints}
      record={record}
      name={record?.title}
      form={form}
      toBody={(values) => values}
    >
      <FormChoice control={control} name="kind" label={t("directory.dharma.section")} options={kindOptions()} />
      <FormChoice control={control} name="language" label={t("common.language")} options={LANGUAGE_OPTIONS} />
      <FormText control={control} name="title" label={t("directory.dharma.title")} />
      <FormText
        control={control}
        name="body"
        label={t("directory.dharma.body")}
        hint={bodyHint}
        multiline
        autoCorrect={false}
        style={styles.body}
      />
      <FormText control={control} name="source" label={t("directory.dharma.source")} multiline />
      <FormText
        control={control}
        name="sort"
        label={t("directory.dharma.sort")}
        hint={t("directory.dharma.sortHint")}
        inputMode="numeric"
      />
    </RecordForm>
  );
}

export default function EditContentScreen() {
  return <RecordLoader endpoints={contentEndpoints} words="dharma" Editor={ContentEditor} />;
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
