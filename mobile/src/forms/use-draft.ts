import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { MEMBER_PREFIX } from "../store/session.store";

type Form<Typed extends FieldValues> = Pick<UseFormReturn<Typed>, "subscribe" | "reset" | "getValues">;

/** Keeps a form's values on the device as they are typed, and restores them next time. Returns the discarder. */
export function useDraft<Typed extends FieldValues>(
  name: string,
  { subscribe, reset, getValues }: Form<Typed>,
): () => Promise<void> {
  const key = `${MEMBER_PREFIX}draft.${name}`;
  const restore = useEffectEvent((draft: string) =>
    reset({ ...getValues(), ...(JSON.parse(draft) as Typed) }, { keepDefaultValues: true }),
  );

  useEffect(() => void AsyncStorage.getItem(key).then((draft) => draft && restore(draft)), [key]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A full store loses only the copy: the form on the screen is untouched.
        callback: ({ values, name: changed }) =>
          changed && AsyncStorage.setItem(key, JSON.stringify(values)).catch(() => undefined),
      }),
    [key, subscribe],
  );

  return () => AsyncStorage.removeItem(key);
}
