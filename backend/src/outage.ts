import { databaseErrorOf } from "./db/errors";

/** Something that the server depends on failed, and trying again later can help. */
export class Outage extends Error {}

/** Connection failures, a database that is stopping, starting or full, and a disk that cannot be written. */
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOST|ENETUNREACH|ENOTFOUND|EAI_AGAIN|EACCES|EROFS|ENOSPC)/;

/** `pg` gives these failures no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error instanceof Outage ||
    OUTAGE_CODE.test(databaseErrorOf(error).code ?? "") ||
    LOST_CONNECTION.test(error.message) ||
    isOutage(error.cause)
  );
}
