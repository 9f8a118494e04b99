import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useQuotes } from "../../api/dharma.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { Picture } from "../../components/Picture";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppNavigation } from "../../navigation/hooks";
import { useIsTextLarge } from "../../theme/large-text";
import { AllLanguagesButton, useListedLanguage } from "./LanguageFilter";

/** Children go above the grid. */
export function QuoteGallery({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useListedLanguage();
  const [favourites, setFavourites] = useState(false);
  return (
    <PagedList
      pages={useQuotes(favourites ? undefined : language, favourites)}
      columns={useIsTextLarge() ? 1 : 2}
      header={
        <>
          {children}
          <SwitchRow label={t("directory.quotes.onlyFavourites")} value={favourites} onChange={setFavourites} />
        </>
      }
      footer={!favourites && <AllLanguagesButton />}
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
