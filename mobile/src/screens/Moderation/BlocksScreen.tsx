import type { Block } from "@hub/contract/moderation";
import { useTranslation } from "react-i18next";
import { useBlocks, useUnblock } from "../../api/moderation.api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { showToast } from "../../store/toast.store";
import { AuthorLine, nameOf } from "../Feed/AuthorLine";

function BlockCard({ block: { id, member, createdAt } }: { block: Block }) {
  const { t } = useTranslation();
  const unblock = useUnblock();
  const blocked = member ?? { name: t("feed.blocks.profile"), photoUrl: null, deleted: false };
  return (
    <Card>
      <AuthorLine author={blocked} detail={t("feed.blocks.since", { date: formatDate(createdAt) })} />
      <Button
        writes
        kind="secondary"
        label={t("feed.blocks.unblock")}
        spokenLabel={t("feed.blocks.unblockNamed", { name: nameOf(blocked) })}
        busy={unblock.busy}
        onPress={() => unblock.fire({ params: { id } }, () => showToast(t("feed.blocks.unblocked")))}
      />
    </Card>
  );
}

export default function BlocksScreen() {
  const { t } = useTranslation();
  return (
    <Screen list title={t("feed.blocks.title")}>
      <PagedList
        pages={useBlocks()}
        empty={t("feed.blocks.empty")}
        renderItem={(block) => <BlockCard block={block} />}
      />
    </Screen>
  );
}
