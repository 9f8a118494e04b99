import type { Comment, Post } from "@hub/contract/feed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EllipsisHorizontalIcon from "react-native-heroicons/outline/EllipsisHorizontalIcon";
import XMarkIcon from "react-native-heroicons/outline/XMarkIcon";
import { useMe } from "../../api/members.api";
import { useBlock, useReport } from "../../api/moderation.api";
import { Button, IconButton } from "../../components/Button";
import { Row } from "../../components/Layout";
import { useSingleTap } from "../../components/double-tap";
import { formatAgo } from "../../format/dates";
import { confirm } from "../../store/dialog.store";
import { AuthorLine, nameOf } from "./AuthorLine";

interface Props {
  kind: "post" | "comment";
  item: Post | Comment;
  deleting: boolean;
  onDelete: () => void;
  onBlocked?: () => void;
}

function Options(props: Props & { onChosen: () => void }) {
  const {
    kind,
    item: { id, author },
    deleting,
    onDelete,
    onBlocked,
    onChosen,
  } = props;
  const { t } = useTranslation();
  const myId = useMe().data?.id;
  const report = useReport();
  const block = useBlock();
  const choosing = (act: () => Promise<unknown>) => () => void act().then(onChosen);

  async function askToDelete() {
    const question = {
      title: t(`feed.${kind}.deleteQuestion`),
      message: t(`feed.${kind}.deleteEffect`),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if (await confirm(question)) onDelete();
  }

  if (author.id === myId)
    return <Button writes kind="danger" label={t(`feed.${kind}.delete`)} busy={deleting} onPress={askToDelete} />;
  return (
    <Row wrap gap="sm">
      <Button grow writes kind="secondary" label={t("feed.report.button")} onPress={choosing(() => report(kind, id))} />
      {!author.deleted && (
        <Button
          grow
          writes
          kind="danger"
          label={t("feed.blocks.block")}
          spokenLabel={t("feed.blocks.blockNamed", { name: author.name })}
          onPress={choosing(async () => (await block({ memberId: author.id })) && onBlocked?.())}
        />
      )}
    </Row>
  );
}

/** Who wrote a post or a comment and when, with a button that unfolds what can be done about it. */
export function Byline(props: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const { author, createdAt } = props.item;
  const toggle = (
    <IconButton
      color="quiet"
      icon={unfolded ? XMarkIcon : EllipsisHorizontalIcon}
      label={unfolded ? t("common.close") : t(`feed.${props.kind}.options`, { name: nameOf(author) })}
      onPress={useSingleTap(() => setUnfolded(!unfolded))}
    />
  );
  return (
    <>
      <AuthorLine author={author} detail={formatAgo(createdAt)} action={toggle} />
      {unfolded && <Options {...props} onChosen={() => setUnfolded(false)} />}
    </>
  );
}
