import { blankAsNull, typedNumber } from "@hub/contract/fields";
import { formatPhone } from "@hub/contract/phone";
import {
  latitude,
  longitude,
  MAX_CONTACTS,
  sthanakEndpoints,
  sthanakFields,
  type Sthanak,
} from "@hub/contract/sthanaks";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { formatCity } from "../../format/places";
import { FormCity, FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { RecordForm } from "../Admin/records/RecordForm";
import { RecordLoader, type EditorProps } from "../Admin/records/RecordLoader";

const schema = sthanakFields.extend({
  lat: blankAsNull(typedNumber(latitude)),
  lng: blankAsNull(typedNumber(longitude)),
});

function SthanakEditor({ record, title }: EditorProps<Sthanak>) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    name: record?.name ?? "",
    address: record?.address ?? "",
    city: formatCity(record?.city ?? ""),
    lat: String(record?.lat ?? ""),
    lng: String(record?.lng ?? ""),
    contacts: record?.contacts.map(({ label, phone }) => ({ label, phone: formatPhone(phone) })) ?? [],
  });
  const { control } = form;
  const contacts = useFieldArray({ control, name: "contacts" });

  return (
    <RecordForm
      title={title}
      endpoints={sthanakEndpoints}
      record={record}
      name={record?.name}
      form={form}
      toBody={(values) => values}
    >
      <FormText control={control} name="name" label={t("directory.sthanaks.name")} autoCapitalize="words" />
      <FormText control={control} name="address" label={t("directory.sthanaks.address")} multiline />
      <FormCity control={control} name="city" label={t("common.city")} />
      <FormText
        control={control}
        name="lat"
        label={t("directory.sthanaks.lat")}
        hint={t("directory.sthanaks.positionHint")}
        keyboardType="numbers-and-punctuation"
      />
      <FormText
        control={control}
        name="lng"
        label={t("directory.sthanaks.lng")}
        keyboardType="numbers-and-punctuation"
      />
      {contacts.fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <FormText
              control={control}
              name={`contacts.${index}.label`}
              label={t("directory.sthanaks.contactLabel", { number })}
            />
            <FormText
              control={control}
              name={`contacts.${index}.phone`}
              label={t("directory.sthanaks.contactPhone", { number })}
              inputMode="tel"
            />
            <Button
              kind="plain"
              label={t("directory.sthanaks.removeContact", { number })}
              onPress={() => contacts.remove(index)}
            />
          </Card>
        );
      })}
      {contacts.fields.length < MAX_CONTACTS && (
        <Button
          kind="secondary"
          label={t("directory.sthanaks.addContact")}
          onPress={() => contacts.append({ label: "", phone: "" })}
        />
      )}
    </RecordForm>
  );
}

export default function EditSthanakScreen() {
  return <RecordLoader endpoints={sthanakEndpoints} words="sthanaks" Editor={SthanakEditor} />;
}
