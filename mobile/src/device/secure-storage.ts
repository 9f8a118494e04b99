import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export const secureStorage = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
