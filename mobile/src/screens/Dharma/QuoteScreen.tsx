import type { Quote } from "@hub/contract/dharma";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import HeartIcon from "react-native-heroicons/outline/HeartIcon";
import ShareIcon from "react-native-heroicons/outline/ShareIcon";
import FilledHeartIcon from "react-native-heroicons/solid/HeartIcon";
import { useFavourite, useQuote, useUnfavourite } from "../../api/dharma.api";
import { useCommunity } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { Picture } from "../../components/Picture";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useSingleTap } from "../../components/double-tap";
import { shareView } from "../../device/share-view";
import { useParams } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";

/** Longer quotes are set in smaller type. */
const SHORT_QUOTE = 120;

function FullQuote({ quote: { id, text, source, imageUrl, favourite } }: { quote: Quote }) {
  const { t } = useTranslation();
  const community = useCommunity().data?.name;
  const poster = useRef<View>(null);
  const share = useMutation({ mutationFn: () => shareView(poster, "quote.png") });
  const mark = useFavourite();
  const unmark = useUnfavourite();
  const toggleFavourite = useSingleTap(() => (favourite ? unmark.fire : mark.fire)({ params: { id } }));
  return (
    <>
      {/* Android can capture only a view that it has not flattened away. */}
      <View ref={poster} collapsable={false} style={styles.poster}>
        {!!imageUrl && <Picture full url={imageUrl} name={text} />}
        <AppText variant={text.length > SHORT_QUOTE ? "heading" : "title"} centered>
          {text}
        </AppText>
        {!!source && <AppText centered>{source}</AppText>}
        <AppText variant="label" color="action" centered>
          {community}
        </AppText>
      </View>
      <ErrorNotice error={share.error} />
      <Button icon={ShareIcon} label={t("directory.quotes.share")} busy={share.isPending} onPress={share.mutate} />
      <Button
        writes
        kind="secondary"
        icon={favourite ? FilledHeartIcon : HeartIcon}
        label={t(favourite ? "directory.quotes.removeFavourite" : "directory.quotes.addFavourite")}
        busy={mark.busy || unmark.busy}
        onPress={toggleFavourite}
      />
    </>
  );
}

export default function QuoteScreen() {
  const { t } = useTranslation();
  const query = useQuote(useParams<"Quote">().id);
  return (
    <Screen title={t("directory.quotes.detail")}>
      <QueryState query={query}>{(quote) => <FullQuote quote={quote} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {
    justifyContent: "center",
    gap: space.lg,
    minHeight: 320,
    padding: space.xl,
    borderWidth: space.sm,
    borderColor: colors.coral,
    backgroundColor: colors.card,
  },
});
