import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { PagedList, type Pages } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { useAppNavigation } from "../../../navigation/hooks";
import type { EditorScreen } from "./record-endpoints";

interface Props<Item> {
  title: string;
  addLabel: string;
  editor: EditorScreen;
  pages: Pages<Item>;
  summarise: (item: Item) => [name: string, detail: string];
  header?: ReactNode;
}

/** An admin's list of records. A tap edits one, and the footer adds one. */
export function RecordList<Item extends { id: string }>({
  title,
  addLabel,
  editor,
  pages,
  summarise,
  header,
}: Props<Item>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = (params: { id?: string }) => navigation.navigate(editor, params);

  function renderItem(item: Item) {
    const [name, detail] = summarise(item);
    return (
      <Card onPress={() => edit({ id: item.id })}>
        <AppText variant="strong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="small" color="quiet">
          {detail}
        </AppText>
      </Card>
    );
  }

  return (
    <Screen list title={title} footer={<Button writes label={addLabel} onPress={() => edit({})} />}>
      <PagedList pages={pages} header={header} empty={t("directory.editor.empty")} renderItem={renderItem} />
    </Screen>
  );
}
