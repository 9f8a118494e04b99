import { authEndpoints, codeInput, identifierInput } from "./auth";
import { endpoint } from "./endpoint";
import { reasonBody } from "./fields";
import { me } from "./members";

export const accountEndpoints = {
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
