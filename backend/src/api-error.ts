import { ERRORS, fillIn, PROBLEMS, type ErrorCode, type ErrorDetails, type ErrorReply } from "@hub/contract/errors";
import { readProblem } from "@hub/contract/problems";
import type { z } from "zod";

export class ApiError extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  /** `details` fill the message; `extra` adds fields to the reply. */
  constructor(code: ErrorCode, details?: ErrorDetails, extra?: object) {
    super(code);
    const [status, message] = ERRORS[code];
    this.status = status;
    this.reply = { error: code, message: fillIn(message, details ?? {}), details, ...extra };
  }
}

/** Takes field names with their `problem(...)`. */
export function invalidFields(problems: Record<string, string>): ApiError {
  const fields = Object.entries(problems).map(([field, text]) => {
    const { code, limit } = readProblem(text);
    return [field, fillIn(PROBLEMS[code], { limit })] as const;
  });
  return new ApiError("VALIDATION_FAILED", undefined, { fields: Object.fromEntries(fields), problems });
}

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems: Record<string, string> = {};
  for (const { path, message } of result.error.issues) problems[String(path[0] ?? "body")] ??= message;
  throw invalidFields(problems);
}

/** The first row, or NOT_FOUND. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError("NOT_FOUND");
  return row;
}
