import { z } from "zod";

const driverError = z.object({ code: z.string(), constraint: z.string().optional() });

/** The driver's code and constraint, which Drizzle wraps in `cause`. */
export function databaseErrorOf(error: unknown): { code?: string; constraint?: string } {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  return driverError.safeParse(cause).data ?? {};
}

/** For `.catch()`: turns the breach of one named constraint into the error that a caller should see. */
export const whenViolates =
  (constraint: string, refusal: () => Error) =>
  (error: unknown): never => {
    throw databaseErrorOf(error).constraint === constraint ? refusal() : error;
  };
