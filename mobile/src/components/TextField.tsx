import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { describeProblem } from "../api/failure";
import { colors } from "../theme/colors";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { textSize, typography } from "../theme/typography";
import { Field, type FieldProps } from "./Field";

export interface InputProps extends Omit<TextInputProps, "onChange" | "onChangeText" | "value"> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The box alone, named for screen readers. */
export function Input({ label, onChange, invalid, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      onChangeText={onChange}
      placeholderTextColor={colors.quiet}
      style={[styles.input, props.multiline && styles.multiline, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

export function TextField({ label, hint, problem, ...props }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Input
        label={label}
        invalid={!!problem}
        accessibilityHint={problem ? describeProblem(problem) : hint}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: textSize(typography.body.size).fontSize,
    color: colors.text,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: space.md, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
});
