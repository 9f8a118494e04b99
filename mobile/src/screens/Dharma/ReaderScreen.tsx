import { readAnupurvi } from "@hub/contract/anupurvi";
import { useTranslation } from "react-i18next";
import { useContent } from "../../api/dharma.api";
import { isRefusal } from "../../api/failure";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useParams } from "../../navigation/hooks";
import { AnupurviTable, RecitationControls, useRecitation } from "./Anupurvi";
import { FontSizeButtons, Source, useReadingStyle } from "./ReaderParts";

export default function ReaderScreen() {
  const { t } = useTranslation();
  const query = useContent(useParams<"Reader">().id);
  const style = useReadingStyle();
  const item = isRefusal(query.error) ? undefined : query.data;
  const { tables, notes } = item?.kind === "anupurvi" ? readAnupurvi(item.body) : { tables: [], notes: item?.body };
  const recitation = useRecitation(tables);

  return (
    <Screen
      title={item?.title ?? t("tabs.Dharma")}
      action={<FontSizeButtons />}
      footer={recitation && <RecitationControls recitation={recitation} />}
    >
      <QueryState query={query}>
        {({ source }) => (
          <>
            {recitation && <AnupurviTable recitation={recitation} />}
            {!!notes && (
              <Card>
                <AppText selectable style={style}>
                  {notes}
                </AppText>
              </Card>
            )}
            <Source text={source} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
