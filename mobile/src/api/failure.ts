import { ERRORS, type ErrorReply } from "@hub/contract/errors";
import { readProblem } from "@hub/contract/problems";
import { t } from "i18next";

/** A request that did not succeed. Without a `reply`, nothing is known of what the server did. */
export class RequestFailure extends Error {
  constructor(
    readonly status?: number,
    readonly reply?: ErrorReply,
  ) {
    super(reply?.error ?? "UNREACHABLE");
  }
}

export const replyOf = (error: unknown) => (error instanceof RequestFailure ? error.reply : undefined);

/** The server understood and said no, so trying again as it is would not help. */
export const isRefusal = (error: unknown) =>
  error instanceof RequestFailure && error.reply !== undefined && (error.status ?? 500) < 500;

export function describeFailure(error: unknown): string {
  const reply = replyOf(error);
  if (!reply) return t(error instanceof RequestFailure ? "common.unreachable" : "common.unexpected");
  // A newer server may send a code that this app has no words for.
  return reply.error in ERRORS ? t(`errors.${reply.error}`, { replace: reply.details }) : reply.message;
}

export function describeProblem(text: string): string {
  const { code, limit } = readProblem(text);
  return t(`problems.${code}`, { limit });
}
