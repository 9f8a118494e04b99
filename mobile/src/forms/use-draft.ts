import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { MEMBER_PREFIX } from "../store/session.store";

type Form<Typed extends FieldValues> = Pick<UseFormReturn<Typed>, "subscribe" | "reset" | "getValues">;

const keysUnder = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function readDraft(prefix: string): Promise<FieldValues[]> {
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  return stored.map(([, field]) => JSON.parse(field ?? "{}") as FieldValues);
}

/**
 * Keeps a form's values on the device as they are typed, and restores them next time. Returns the discarder.
 * Each field is stored by itself, so that typing does not rewrite the photos, and photos too large to keep
 * do not take the text with them.
 */
export function useDraft<Typed extends FieldValues>(
  name: string,
  { subscribe, reset, getValues }: Form<Typed>,
): () => Promise<void> {
  const prefix = `${MEMBER_PREFIX}draft.${name}:`;
  const restore = useEffectEvent((fields: FieldValues[]) =>
    reset(Object.assign({}, getValues(), ...fields) as Typed, { keepDefaultValues: true }),
  );

  useEffect(() => void readDraft(prefix).then((fields) => fields.length > 0 && restore(fields)), [prefix]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name: changed }) {
          const field = changed?.split(".")[0];
          // A full store loses only the copy: the form on the screen is untouched.
          if (field)
            AsyncStorage.setItem(prefix + field, JSON.stringify({ [field]: values[field] })).catch(() => undefined);
        },
      }),
    [prefix, subscribe],
  );

  return async () => AsyncStorage.multiRemove(await keysUnder(prefix));
}
