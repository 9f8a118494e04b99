import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useQuotes } from "../../api/dharma.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { Picture } from "../../components/Picture";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppNavigation } from "../../navigation/hooks";
import { useReading } from "../../store/reading.store";

/** Above this, half a phone's width no longer holds a long word. */
const LARGEST_SCALE_FOR_GRID = 1.3;

/** Children go above the grid. */
export function QuoteGallery({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const language = useReading((reading) => reading.language);
  const [favourites, setFavourites] = useState(false);
  return (
    <PagedList
      pages={useQuotes(language ?? undefined, favourites)}
      columns={fontScale > LARGEST_SCALE_FOR_GRID ? 1 : 2}
      header={
        <>
          {children}
          <SwitchRow label={t("directory.quotes.onlyFavourites")} value={favourites} onChange={setFavourites} />
        </>
      }
      empty={t(favourites ? "directory.quotes.noFavourites" : "directory.dharma.empty")}
      renderItem={({ id, text, source, imageUrl, favourite }) => (
        <Card style={styles.tile} onPress={() => navigation.navigate("Quote", { id })}>
          {!!imageUrl && <Picture url={imageUrl} name={text} aspectRatio={3 / 2} />}
          <AppText variant="strong" numberOfLines={6}>
            {text}
          </AppText>
          {!!source && (
            <AppText variant="small" color="quiet" numberOfLines={2}>
              {source}
            </AppText>
          )}
          {favourite && <Badge label={t("directory.quotes.favourite")} />}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
