import type { Me } from "@hub/contract/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMe, useUpdateProfile } from "../../api/members.api";
import { QueryScreen } from "../../components/QueryScreen";
import { FormScreen } from "../../forms/FormScreen";
import { changesOf } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { showToast } from "../../store/toast.store";
import { ProfileFields, useProfileForm, withUploadedPhoto } from "./ProfileFields";

function ProfileEditor({ me }: { me: Me }) {
  const { t } = useTranslation();
  const [opened] = useState(me);
  const form = useProfileForm(opened);
  const update = useUpdateProfile();
  const leave = useLeaveGuard(form.edited);

  const save = form.submit(async (values) => {
    await update.run({ body: changesOf(opened, await withUploadedPhoto(values)) });
    showToast(t("common.saved"));
    leave();
  });

  return (
    <FormScreen title={t("me.editProfile")} form={form} onSave={save}>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("me.editProfile")} query={useMe()}>
      {(me) => <ProfileEditor me={me} />}
    </QueryScreen>
  );
}
