import { useEffect, type PropsWithChildren } from "react";
import { AccessibilityInfo } from "react-native";
import { describeProblem } from "../api/failure";
import { AppText } from "./AppText";
import { Column } from "./Layout";

export interface FieldProps {
  label: string;
  hint?: string;
  /** A `problem(...)` code from the contract. */
  problem?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, problem, children }: PropsWithChildren<FieldProps>) {
  const error = problem && describeProblem(problem);

  // Only browsers read out an alert by its role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <Column gap="xs">
      <AppText variant="strong">{label}</AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="small" color="quiet">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
