import { z } from "zod";
import { authEndpoints, codeInput, identifierInput } from "./auth";
import { endpoint } from "./endpoint";
import { instant, queryFlag, reasonBody } from "./fields";
import { me } from "./members";

export const deletionLosses = z.object({ storePaidUntil: instant.nullable(), unusedCodes: z.number() });
export type DeletionLosses = z.output<typeof deletionLosses>;

export const accountEndpoints = {
  losses: endpoint({
    method: "get",
    path: "/me/deletion-losses",
    access: "member",
    summary: "The paid store time and unused codes that deleting the account would cost",
    reply: deletionLosses,
  }),
  export: endpoint({
    method: "get",
    path: "/me/export",
    access: "member",
    summary: "All that is held about the caller",
    download: "application/json",
  }),
  delete: endpoint({
    method: "delete",
    path: "/me",
    access: "member",
    summary: "Delete the caller's account",
    query: z.object({ removePosts: queryFlag }),
  }),
  requestCode: endpoint({
    method: "post",
    path: "/me/identifiers/request-code",
    access: "member",
    summary: "Send a code to a phone or e-mail that the caller wants to sign in with",
    body: identifierInput,
    reply: authEndpoints.requestCode.reply,
  }),
  setIdentifier: endpoint({
    method: "post",
    path: "/me/identifiers",
    access: "member",
    summary: "Add or change the caller's phone or e-mail, by its code",
    body: codeInput,
    reply: me,
  }),
  move: endpoint({
    method: "post",
    path: "/admin/members/:id/move",
    access: "admin",
    summary: "Make one phone or e-mail the only way into a member's account, and end its sessions",
    body: identifierInput.safeExtend(reasonBody.shape),
  }),
};
