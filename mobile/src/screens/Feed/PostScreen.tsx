import { commentInput, type Comment, type Post } from "@hub/contract/feed";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAddComment, useComments, useDeleteComment, usePost } from "../../api/feed.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/Field";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { PagedList, type Pages } from "../../components/PagedList";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { Input } from "../../components/TextField";
import { useDraft } from "../../forms/use-draft";
import { useSchemaForm } from "../../forms/use-form";
import { useGoBack, useParams } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";
import { useIsTextLarge } from "../../theme/large-text";
import { space, TOUCH_TARGET } from "../../theme/metrics";
import { Byline } from "./Byline";
import { PostCard } from "./PostCard";

function CommentCard({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const deletion = useDeleteComment(comment.postId);
  const remove = () => deletion.fire({ params: { id: comment.id } }, () => showToast(t("feed.comment.deleted")));
  return (
    <Card style={[styles.comment, !isTextLarge && styles.indented]}>
      <Byline kind="comment" item={comment} deleting={deletion.busy} onDelete={remove} />
      <AppText selectable>{comment.body}</AppText>
    </Card>
  );
}

function CommentForm({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const form = useSchemaForm(commentInput, { body: "" });
  const discardDraft = useDraft(`comment.${postId}`, form);
  const addComment = useAddComment(postId);
  const { field, fieldState } = useController({ control: form.control, name: "body" });
  const label = t("feed.comment.field");

  const send = form.submit(async (body) => {
    await addComment.run({ params: { id: postId }, body });
    form.reset();
    await discardDraft();
    showToast(t("feed.comment.added"));
  });

  return (
    <>
      <ErrorNotice error={form.failure} />
      <Field label={label} problem={fieldState.error?.message}>
        <Row gap="sm" style={styles.form}>
          <Input
            label={label}
            value={field.value}
            onChange={field.onChange}
            invalid={fieldState.invalid}
            multiline
            readOnly={form.busy}
            style={styles.input}
          />
          <Button writes kind="secondary" label={t("feed.comment.send")} busy={form.busy} onPress={send} />
        </Row>
      </Field>
    </>
  );
}

function Conversation({ post, comments }: { post: Post; comments: Pages<Comment> }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen list title={t("feed.post.title")} footer={<CommentForm postId={post.id} />}>
      <PagedList
        pages={comments}
        header={<PostCard whole post={post} onGone={goBack} />}
        empty={t("feed.comment.empty")}
        renderItem={(comment) => <CommentCard comment={comment} />}
      />
    </Screen>
  );
}

export default function PostScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"Post">();
  const comments = useComments(id);
  return (
    <QueryScreen title={t("feed.post.title")} query={usePost(id)}>
      {(post) => <Conversation key={post.id} post={post} comments={comments} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  comment: { padding: space.md },
  indented: { marginLeft: space.xl },
  form: { alignItems: "flex-end" },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, maxHeight: 3 * TOUCH_TARGET, paddingVertical: space.sm },
});
