import DataLoader from "dataloader";
import { and, eq, sql } from "drizzle-orm";
import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { ApiError } from "../../api-error";
import type { Context } from "../../context";
import { given, prepared } from "../../db/prepared";
import { sessions } from "../../db/schema/auth.schema";
import { members } from "../../db/schema/members.schema";
import type { Session } from "../actor";
import { memberIsPresent } from "../members/member-visibility";
import { secondsNow } from "./sessions.service";

const TOKENS_REMEMBERED = 10_000;

const tokenClaims = z.object({ sub: z.string(), exp: z.number() });

const sessionsById = prepared((db) =>
  db
    .select({
      id: sessions.id,
      accountId: sessions.accountId,
      member: { id: members.id, role: members.role, dob: members.dob },
    })
    .from(sessions)
    .leftJoin(members, eq(members.authSubject, sessions.accountId))
    .where(and(sql`${sessions.id} = any(${given("ids", "uuid[]")}::uuid[])`, memberIsPresent)),
);

/** Reads the database for each request, so a sign-out, a suspension or a changed role holds at the next one. */
export function createAuthenticator({ db, keys, clock }: Pick<Context, "db" | "keys" | "clock">) {
  const verified = new LRUCache<string, z.output<typeof tokenClaims>>({
    max: TOKENS_REMEMBERED,
    memoMethod: (token) =>
      tokenClaims.parse(jwt.verify(token, keys.tokens, { algorithms: ["HS256"], ignoreExpiration: true })),
  });

  // Requests that arrive together share one statement.
  const sessionLoader = new DataLoader(
    async (ids: readonly string[]) => {
      const rows = await sessionsById(db).execute({ ids });
      return ids.map((id) => rows.find((row) => row.id === id));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

  function sessionIdOf(accessToken: string): string | undefined {
    try {
      const { sub, exp } = verified.memo(accessToken);
      return secondsNow(clock) < exp ? sub : undefined;
    } catch {
      return undefined;
    }
  }

  return async (accessToken: string): Promise<Session> => {
    const id = sessionIdOf(accessToken);
    const session = id && (await sessionLoader.load(id));
    if (!session) throw new ApiError("UNAUTHORIZED");
    return { ...session, member: session.member && { ...session.member, accountId: session.accountId } };
  };
}
