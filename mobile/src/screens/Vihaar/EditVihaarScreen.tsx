import { blankAsNull, calendarDate } from "@hub/contract/fields";
import { vihaarEndpoints, vihaarInput, type VihaarEntry } from "@hub/contract/vihaar";
import { useTranslation } from "react-i18next";
import { communityDate } from "../../format/dates";
import { FormDate, FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { RecordForm } from "../Admin/records/RecordForm";
import { RecordLoader, type EditorProps } from "../Admin/records/RecordLoader";

const schema = vihaarInput.extend({
  nextPlace: blankAsNull(vihaarInput.shape.currentPlace),
  toDate: blankAsNull(calendarDate),
});

function VihaarEditor({ record, title }: EditorProps<VihaarEntry>) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    title: record?.title ?? "",
    currentPlace: record?.currentPlace ?? "",
    nextPlace: record?.nextPlace ?? "",
    fromDate: record?.fromDate ?? communityDate(),
    toDate: record?.toDate ?? "",
  });
  const { control } = form;
  return (
    <RecordForm
      title={title}
      endpoints={vihaarEndpoints}
      record={record}
      name={record?.title}
      form={form}
      toBody={(values) => values}
    >
      <FormText control={control} name="title" label={t("directory.vihaar.name")} autoCorrect={false} />
      <FormText
        control={control}
        name="currentPlace"
        label={t("directory.vihaar.currentPlace")}
        hint={t("directory.vihaar.placeHint")}
      />
      <FormText control={control} name="nextPlace" label={t("directory.vihaar.nextPlace")} />
      <FormDate control={control} name="fromDate" label={t("directory.vihaar.fromDate")} />
      <FormDate control={control} name="toDate" label={t("directory.vihaar.toDate")} />
    </RecordForm>
  );
}

export default function EditVihaarScreen() {
  return <RecordLoader endpoints={vihaarEndpoints} words="vihaar" Editor={VihaarEditor} />;
}
