import { quoteEndpoints, quoteFields, type Quote } from "@hub/contract/dharma";
import { useTranslation } from "react-i18next";
import { FormChoice, FormPhotos, FormText } from "../../forms/FormFields";
import { asPhotos, photosField, uploadOnePhoto } from "../../forms/photo-uploads";
import { useSchemaForm } from "../../forms/use-form";
import { currentLanguage } from "../../i18n/languages";
import { RecordForm } from "../Admin/records/RecordForm";
import { RecordLoader, type EditorProps } from "../Admin/records/RecordLoader";
import { LANGUAGE_OPTIONS } from "./dharma-options";

const schema = quoteFields.extend({ source: quoteFields.shape.source.unwrap().unwrap(), imageUrl: photosField });

function QuoteEditor({ record, title }: EditorProps<Quote>) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    text: record?.text ?? "",
    source: record?.source ?? "",
    language: record?.language ?? currentLanguage(),
    imageUrl: asPhotos(record?.imageUrl),
  });
  const { control } = form;
  return (
    <RecordForm
      title={title}
      endpoints={quoteEndpoints}
      record={record}
      name={record?.text}
      form={form}
      toBody={async (values) => ({ ...values, imageUrl: await uploadOnePhoto(values.imageUrl, "quote") })}
    >
      <FormText control={control} name="text" label={t("directory.quotes.text")} multiline />
      <FormText control={control} name="source" label={t("directory.dharma.source")} />
      <FormChoice control={control} name="language" label={t("common.language")} options={LANGUAGE_OPTIONS} />
      <FormPhotos control={control} name="imageUrl" label={t("directory.quotes.picture")} max={1} />
    </RecordForm>
  );
}

export default function EditQuoteScreen() {
  return <RecordLoader endpoints={quoteEndpoints} words="quotes" Editor={QuoteEditor} />;
}
