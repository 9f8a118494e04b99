import { pino } from "pino";
import { databaseErrorOf } from "../db/errors";
import type { Settings } from "./settings";

/** Messages can quote a member's data, so an error is logged as its kind and its place. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = databaseErrorOf(error);
  const frames = error.stack
    ?.replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { type: error.constructor.name, code, constraint, frames };
}

export const createLogger = ({ LOG_LEVEL }: Pick<Settings, "LOG_LEVEL">) =>
  pino({ level: LOG_LEVEL, base: { pid: process.pid }, serializers: { error: describeError } });
