import type { Tokens } from "@hub/contract/auth";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { queryClient } from "../api/query-client";
import { forgetImages } from "../device/RemoteImage";
import { secureStorage } from "../device/secure-storage";

const SESSION_KEY = "session";

/** Whatever is stored under this prefix belongs to the signed-in member and leaves with them. */
export const MEMBER_PREFIX = "member.";

interface Session extends Tokens {
  hasProfile: boolean;
  /** When the tokens came, by this device's clock, which may differ from the server's. */
  receivedAt?: number;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export const currentSession = () => useSession.getState().session;

/** Another browser tab may have renewed the tokens, so a refresh starts from here too. */
export async function storedSession(): Promise<Session | null> {
  return JSON.parse((await secureStorage.get(SESSION_KEY)) ?? "null") as Session | null;
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ session: await storedSession() });
}

export async function saveSession(given: Session): Promise<void> {
  const session = given.accessToken === currentSession()?.accessToken ? given : { ...given, receivedAt: Date.now() };
  await secureStorage.set(SESSION_KEY, JSON.stringify(session));
  useSession.setState({ session });
}

export async function forgetSession(): Promise<void> {
  await secureStorage.remove(SESSION_KEY);
  useSession.setState({ session: null });
  queryClient.clear();
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(MEMBER_PREFIX)));
  await forgetImages();
}
