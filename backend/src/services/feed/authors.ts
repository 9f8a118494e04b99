import type { Author } from "@hub/contract/feed";
import { sql, type AnyColumn, type SQLWrapper } from "drizzle-orm";
import { members } from "../../db/schema/members.schema";
import { notBlocked } from "../blocks.service";
import { imageUrl } from "../media/media-urls";

type MemberColumns = Record<"id" | "name" | "photoId" | "deletedAt", AnyColumn>;

/** What `presentAuthor` needs of `members`, or of an alias of it. */
export const authorColumns = <Table extends MemberColumns>({
  id,
  name,
  photoId,
  deletedAt,
}: Table): Pick<Table, keyof MemberColumns> => ({ id, name, photoId, deletedAt });

export const presentAuthor = ({
  id,
  name,
  photoId,
  deletedAt,
}: Pick<typeof members.$inferSelect, keyof MemberColumns>): Author =>
  deletedAt
    ? { id, name: "Deleted member", photoUrl: null, deleted: true }
    : { id, name, photoUrl: imageUrl(photoId), deleted: false };

/** For a query joined to its author in `members`. A deleted author's words stay; a suspended one's are hidden. */
export const authorIsShownTo = (viewerId: string | SQLWrapper) =>
  sql<boolean>`(${members.suspendedAt} is null and ${notBlocked(viewerId, members.id)})`;
