import { toLatinDigits } from "@hub/contract/digits";
import { useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { PINNED_TEXT_GROWTH } from "../theme/typography";
import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";
import { Column, Row } from "./Layout";
import { Input } from "./TextField";

interface Props extends FieldProps {
  /** `YYYY-MM-DD`, or "" while all three boxes are empty. */
  value: string;
  onChange: (date: string) => void;
  ref?: Ref<TextInput>;
}

type Parts = Record<"day" | "month" | "year", string>;

const join = ({ day, month, year }: Parts) =>
  day || month || year ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : "";

function split(date: string): Parts {
  const [year = "", month = "", day = ""] = date.split("-");
  return { day, month, year };
}

function PartBox({
  part,
  parts,
  field,
  onChange,
  ref,
}: Pick<Props, "onChange" | "ref"> & { part: keyof Parts; parts: Parts; field: FieldProps }) {
  const { t } = useTranslation();
  const caption = t(`date.${part}`);
  return (
    <Column grow gap="none" style={part === "year" && styles.year}>
      <AppText variant="small" color="quiet" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
        {caption}
      </AppText>
      <Input
        ref={ref}
        label={`${field.label}: ${caption}`}
        value={parts[part]}
        onChange={onChange}
        maxLength={part === "year" ? 4 : 2}
        inputMode="numeric"
        selectTextOnFocus
        invalid={!!field.problem}
      />
    </Column>
  );
}

/** Three number boxes: quicker than a calendar for a birth date, and never ambiguous. */
export function DateField({ value, onChange, ref, ...field }: Props) {
  const [typed, setTyped] = useState(() => split(value));
  const parts = join(typed) === value ? typed : split(value);
  const monthBox = useRef<TextInput>(null);
  const yearBox = useRef<TextInput>(null);

  function type(part: keyof Parts, text: string, nextBox?: TextInput | null) {
    const digits = toLatinDigits(text).replace(/\D/g, "");
    const next = { ...parts, [part]: digits };
    setTyped(next);
    onChange(join(next));
    // A dot, dash or slash after one digit ends it too.
    if (digits && text.length === 2) nextBox?.focus();
  }

  return (
    <Field {...field}>
      <Row gap="sm">
        <PartBox
          part="day"
          parts={parts}
          field={field}
          ref={ref}
          onChange={(day) => type("day", day, monthBox.current)}
        />
        <PartBox
          part="month"
          parts={parts}
          field={field}
          ref={monthBox}
          onChange={(month) => type("month", month, yearBox.current)}
        />
        <PartBox part="year" parts={parts} field={field} ref={yearBox} onChange={(year) => type("year", year)} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ year: { flex: 1.5 } });
