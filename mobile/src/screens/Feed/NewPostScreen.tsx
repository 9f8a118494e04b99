import { MAX_POST_IMAGES, MAX_POST_LENGTH, postInput } from "@hub/contract/feed";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { isRefusal, replyOf } from "../../api/failure";
import { useCreatePost } from "../../api/feed.api";
import { randomKey } from "../../api/random-key";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { FormPhotos, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { photosField, uploadPhotos } from "../../forms/photo-uploads";
import { useDraft } from "../../forms/use-draft";
import { useSchemaForm } from "../../forms/use-form";
import { useGoBack } from "../../navigation/hooks";
import { TOUCH_TARGET } from "../../theme/metrics";
import { GuidelinesDialog, hasAcceptedGuidelines } from "./GuidelinesDialog";

/** The draft holds its own idempotency key, so a retry after a restart cannot post twice. */
const draftSchema = postInput.extend({ imageUrls: photosField.max(MAX_POST_IMAGES), idempotencyKey: z.string() });

export default function NewPostScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useSchemaForm(draftSchema, { body: "", imageUrls: [], idempotencyKey: "" });
  const discardDraft = useDraft("post", form);
  const create = useCreatePost();
  const [askingToAccept, setAskingToAccept] = useState(false);
  const used = Array.from(useWatch({ control: form.control, name: "body" })).length;
  const alreadyPosted = replyOf(create.error)?.error === "IDEMPOTENCY_KEY_REUSED";

  const publish = form.submit(async ({ body, imageUrls: photos, idempotencyKey: keptKey }) => {
    if (!(await hasAcceptedGuidelines())) return setAskingToAccept(true);
    const imageUrls = await uploadPhotos(photos, "post");
    const idempotencyKey = keptKey || randomKey();
    // Kept in the draft, so that a retry repeats the very same request.
    form.setValue("imageUrls", imageUrls);
    form.setValue("idempotencyKey", idempotencyKey);
    try {
      await create.run({ body: { body, imageUrls }, idempotencyKey });
    } catch (error) {
      if (replyOf(error)?.error !== "IDEMPOTENCY_KEY_REUSED") throw error;
      return form.setValue("idempotencyKey", "");
    }
    await discardDraft();
    goBack();
  });

  return (
    <FormScreen
      title={t("feed.composer.title")}
      form={form}
      saveLabel={t(form.failure && !isRefusal(form.failure) ? "common.retry" : "feed.composer.publish")}
      onSave={publish}
      moreActions={alreadyPosted && <Notice tone="waiting" text={t("feed.composer.alreadyPosted")} />}
    >
      <FormText
        control={form.control}
        name="body"
        label={t("feed.composer.body")}
        hint={t("feed.composer.length", { used, max: MAX_POST_LENGTH })}
        multiline
        autoFocus
        readOnly={form.busy}
        style={styles.body}
      />
      <FormPhotos
        control={form.control}
        name="imageUrls"
        label={t("feed.composer.photos", { max: MAX_POST_IMAGES })}
        max={MAX_POST_IMAGES}
      />
      <AppText variant="small" color="quiet">
        {t("feed.composer.draftKept")}
      </AppText>
      {askingToAccept && <GuidelinesDialog onAccepted={publish} onClose={() => setAskingToAccept(false)} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 4 * TOUCH_TARGET } });
