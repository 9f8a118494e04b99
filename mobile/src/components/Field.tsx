import type { PropsWithChildren } from "react";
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
  return (
    <Column gap="xs">
      <AppText variant="strong">{label}</AppText>
      {children}
      {problem ? (
        <AppText role="alert" aria-live="polite" variant="label" color="danger">
          {describeProblem(problem)}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="small" color="quiet">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}
