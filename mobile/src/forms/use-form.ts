import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";
import { replyOf } from "../api/failure";

/**
 * A form checked by a contract schema. `submit(save)` makes the button's handler: the server's field errors
 * land on the fields of the same name, and any failure is kept in `failure` for an `ErrorNotice`.
 */
export function useSchemaForm<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<Typed>,
) {
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const [failure, setFailure] = useState<unknown>(null);
  const saving = useRef(false);

  const submit = (save: (values: Valid) => Promise<unknown>) => async () => {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      setFailure(error);
      for (const [name, message] of Object.entries(replyOf(error)?.problems ?? {}))
        form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    } finally {
      saving.current = false;
    }
  };

  const { isSubmitting, isDirty, errors } = form.formState;
  return { ...form, submit, failure, busy: isSubmitting, edited: isDirty, invalid: Object.keys(errors).length > 0 };
}

/** Only what differs from `before`, so that two phones do not undo each other's edits. */
export function changesOf<Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
