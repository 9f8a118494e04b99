import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ArrowUpIcon from "react-native-heroicons/outline/ArrowUpIcon";
import PencilSquareIcon from "react-native-heroicons/outline/PencilSquareIcon";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { space } from "../../theme/metrics";
import { PostCard } from "./PostCard";
import { useLiveFeed } from "./use-live-feed";

export default function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pages, listKey, hasNewPosts, showNewest, onScroll } = useLiveFeed();
  const write = (
    <Button writes icon={PencilSquareIcon} label={t("feed.write")} onPress={() => navigation.navigate("NewPost")} />
  );

  return (
    <Screen list title={t("tabs.Feed")} footer={write}>
      <PagedList
        key={listKey}
        pages={pages}
        empty={t("feed.empty")}
        renderItem={(post) => <PostCard post={post} />}
        onScroll={onScroll}
      />
      {hasNewPosts && (
        <View aria-live="polite" style={styles.newPosts}>
          <Button icon={ArrowUpIcon} label={t("feed.newPosts")} onPress={showNewest} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ newPosts: { position: "absolute", top: space.sm, alignSelf: "center" } });
