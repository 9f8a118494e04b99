import { authEndpoints } from "@hub/contract/auth";
import { endSessions, refreshSession } from "../services/auth/sessions.service";
import { requestSignInCode, signIn } from "../services/auth/sign-in.service";
import { route } from "./route";

export const authRoutes = [
  route(authEndpoints.requestCode, (ctx, { body, address }) => requestSignInCode(ctx, body, address)),
  route(authEndpoints.verify, (ctx, { body, address }) => signIn(ctx, body, address)),
  route(authEndpoints.refresh, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
  route(authEndpoints.signOut, (ctx, { session }) => endSessions(ctx, session.accountId, session.id)),
];
