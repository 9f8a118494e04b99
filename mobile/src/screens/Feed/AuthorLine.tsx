import type { Author } from "@hub/contract/feed";
import { t } from "i18next";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { useIsTextLarge } from "../../theme/large-text";
import { TOUCH_TARGET } from "../../theme/metrics";

type Person = Omit<Author, "id">;

export const nameOf = (author: Person) => (author.deleted ? t("feed.deletedMember") : author.name);

export function AuthorLine({ author, detail, action }: { author: Person; detail: string; action?: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row>
      {!isTextLarge && (
        <Picture round url={author.photoUrl} name={author.deleted ? "" : author.name} size={TOUCH_TARGET} />
      )}
      <Column grow gap="none">
        <AppText variant="strong" color={author.deleted ? "quiet" : "text"}>
          {nameOf(author)}
        </AppText>
        <AppText variant="small" color="quiet">
          {detail}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}
