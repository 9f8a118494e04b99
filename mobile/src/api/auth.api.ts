import { authEndpoints, type IdentifierInput } from "@hub/contract/auth";
import { memberEndpoints, type Me } from "@hub/contract/members";
import { currentSession, forgetSession, saveSession } from "../store/session.store";
import { call } from "./client";
import { queryKeyOf } from "./hooks";
import { queryClient } from "./query-client";

export const requestCode = (to: IdentifierInput) => call(authEndpoints.requestCode, { body: to });

const rememberMe = (me: Me) => queryClient.setQueryData(queryKeyOf(memberEndpoints.me, {}), me);

export async function signIn(to: IdentifierInput, code: string): Promise<void> {
  const { member, ...tokens } = await call(authEndpoints.verify, { body: { ...to, code } });
  if (member) rememberMe(member);
  await saveSession({ ...tokens, hasProfile: member !== null });
}

export async function enterAsMember(): Promise<void> {
  const session = currentSession();
  if (session) await saveSession({ ...session, hasProfile: true });
}

/** The device forgets the session even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await call(authEndpoints.signOut, {}).catch(() => undefined);
  await forgetSession();
}
