import type { Post } from "@hub/contract/feed";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChatBubbleOvalLeftIcon from "react-native-heroicons/outline/ChatBubbleOvalLeftIcon";
import HeartIcon from "react-native-heroicons/outline/HeartIcon";
import SolidHeartIcon from "react-native-heroicons/solid/HeartIcon";
import { keepPost, useDeletePost, useLikes } from "../../api/feed.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { useSingleTap } from "../../components/double-tap";
import { useAppNavigation } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";
import { space } from "../../theme/metrics";
import { Byline } from "./Byline";
import { PhotoGrid } from "./PhotoGrid";

const PREVIEW_LINES = 8;
const PREVIEW_CHARACTERS = 400;

const isLong = (body: string) => body.length > PREVIEW_CHARACTERS || body.split("\n").length > PREVIEW_LINES;

function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { liked, count, toggle } = useLikes(post);
  const likes = t("feed.post.likes", { count });
  return (
    <Button
      writes
      kind="plain"
      icon={liked ? SolidHeartIcon : HeartIcon}
      label={count === 0 ? t("feed.post.like") : likes}
      spokenLabel={t(liked ? "feed.post.removeLike" : "feed.post.addLike", { likes })}
      onPress={useSingleTap(toggle)}
    />
  );
}

interface Props {
  post: Post;
  /** On its own screen, the post is shown whole and leads nowhere. */
  whole?: boolean;
  /** The member deleted the post, or blocked its author. */
  onGone?: () => void;
}

export const PostCard = memo(function PostCard({ post, whole, onGone }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deletion = useDeletePost();
  const shortened = !whole && isLong(post.body);
  const comments = t("feed.post.comments", { count: post.commentCount });

  function open() {
    keepPost(post);
    navigation.navigate("Post", { id: post.id });
  }

  const remove = () =>
    deletion.fire({ params: { id: post.id } }, () => {
      showToast(t("feed.post.deleted"));
      onGone?.();
    });

  return (
    <Card style={styles.card}>
      <Byline kind="post" item={post} deleting={deletion.busy} onDelete={remove} onBlocked={onGone} />
      <AppText selectable={whole} numberOfLines={shortened ? PREVIEW_LINES : undefined}>
        {post.body}
      </AppText>
      {shortened && <Button kind="plain" label={t("feed.post.readAll")} onPress={open} />}
      <PhotoGrid urls={post.imageUrls} />
      <Row wrap spread gap="none" style={styles.actions}>
        <LikeButton post={post} />
        {whole ? (
          <AppText color="quiet" style={styles.count}>
            {comments}
          </AppText>
        ) : (
          <Button
            kind="plain"
            icon={ChatBubbleOvalLeftIcon}
            label={post.commentCount === 0 ? t("feed.post.comment") : comments}
            onPress={open}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  actions: { marginHorizontal: -space.lg },
  count: { paddingHorizontal: space.lg },
});
