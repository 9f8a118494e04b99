import type { ComponentProps } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { Choices, type ChoicesProps } from "../components/Chips";
import { CityField } from "../components/CityField";
import { DateField } from "../components/DateField";
import { Field, type FieldProps } from "../components/Field";
import { PhotoPicker } from "../components/PhotoPicker";
import { SwitchRow } from "../components/SwitchRow";
import { TextField } from "../components/TextField";
import type { Photo } from "./photo-uploads";

interface Binding<Typed extends FieldValues, Valid, Value> {
  control: Control<Typed, unknown, Valid>;
  name: FieldPathByValue<Typed, Value>;
}

type Bound<Typed extends FieldValues, Valid, Value, Props> = Binding<Typed, Valid, Value> &
  Omit<Props, "value" | "onChange" | "problem" | "ref">;

function useBinding<Typed extends FieldValues, Valid, Value>({ control, name }: Binding<Typed, Valid, Value>) {
  const { field, fieldState } = useController({ control, name });
  const onChange: (value: Value) => void = field.onChange;
  return { bound: { value: field.value as Value, onChange, problem: fieldState.error?.message }, attach: field.ref };
}

type TextProps = ComponentProps<typeof TextField>;

export function FormText<Typed extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<Typed, Valid, string, TextProps>) {
  const { bound, attach } = useBinding<Typed, Valid, string>({ control, name });
  return <TextField {...props} {...bound} ref={attach} />;
}

export function FormCity<Typed extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<Typed, Valid, string, TextProps>) {
  const { bound, attach } = useBinding<Typed, Valid, string>({ control, name });
  return <CityField {...props} {...bound} ref={attach} />;
}

export function FormDate<Typed extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<Typed, Valid, string, FieldProps>) {
  const { bound, attach } = useBinding<Typed, Valid, string>({ control, name });
  return <DateField {...props} {...bound} ref={attach} />;
}

export function FormSwitch<Typed extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<Typed, Valid, boolean, FieldProps>) {
  return <SwitchRow {...props} {...useBinding<Typed, Valid, boolean>({ control, name }).bound} />;
}

export function FormPhotos<Typed extends FieldValues, Valid>({
  control,
  name,
  ...props
}: Bound<Typed, Valid, Photo[], FieldProps & { max: number }>) {
  return <PhotoPicker {...props} {...useBinding<Typed, Valid, Photo[]>({ control, name }).bound} />;
}

export function FormChoice<Typed extends FieldValues, Valid>({
  control,
  name,
  hint,
  ...props
}: Bound<Typed, Valid, string, FieldProps & ChoicesProps<string>>) {
  const { problem, ...bound } = useBinding<Typed, Valid, string>({ control, name }).bound;
  return (
    <Field label={props.label} hint={hint} problem={problem}>
      <Choices {...props} {...bound} />
    </Field>
  );
}
