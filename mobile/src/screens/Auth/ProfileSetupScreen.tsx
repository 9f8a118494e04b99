import { useTranslation } from "react-i18next";
import { enterAsMember, signOut } from "../../api/auth.api";
import { replyOf } from "../../api/failure";
import { useCreateProfile } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FormScreen } from "../../forms/FormScreen";
import { ProfileFields, useProfileForm, withUploadedPhoto } from "../Me/ProfileFields";

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const create = useCreateProfile();

  const save = form.submit(async (values) => {
    await create.run({ body: await withUploadedPhoto(values) }).catch((error: unknown) => {
      // It was set up on another device meanwhile.
      if (replyOf(error)?.error !== "PROFILE_EXISTS") throw error;
    });
    await enterAsMember();
  });

  return (
    <FormScreen first title={t("profile.setupTitle")} form={form} onSave={save} saveLabel={t("profile.create")}>
      <AppText color="quiet">{t("profile.setupIntro")}</AppText>
      <ProfileFields control={form.control} />
      <Button kind="plain" label={t("auth.changeIdentifier")} onPress={signOut} />
    </FormScreen>
  );
}
