import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** A refresh may finish just after the screen locks, and a backup must not sign in another phone. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  get: getItemAsync,
  set: (key: string, value: string) => setItemAsync(key, value, options),
  remove: deleteItemAsync,
};
