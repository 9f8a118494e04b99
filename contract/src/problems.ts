import { z } from "zod";
import { PROBLEMS, type ProblemCode } from "./errors";

/** What is wrong with one field, as `code` or `code:limit`, so that each side can word it. */
export const problem = (code: ProblemCode, limit?: number | bigint) =>
  limit === undefined ? code : `${code}:${limit}`;

const isProblemCode = (code: string): code is ProblemCode => Object.hasOwn(PROBLEMS, code);

export function readProblem(text: string): { code: ProblemCode; limit: string } {
  const [code = "", limit = ""] = text.split(":");
  return { code: isProblemCode(code) ? code : "invalid", limit };
}

z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === "") return problem("required");
    if (issue.code === "too_big") {
      const code = issue.origin === "array" ? "tooMany" : issue.origin === "string" ? "tooLong" : "tooBig";
      return problem(code, issue.maximum);
    }
    if (issue.code === "too_small") {
      return issue.origin === "array" ? problem("required") : problem("tooSmall", issue.minimum);
    }
    return problem("invalid");
  },
});
