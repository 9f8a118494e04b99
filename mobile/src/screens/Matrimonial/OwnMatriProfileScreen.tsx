import { ADULT_AGE, ageOn } from "@hub/contract/age";
import type { OwnMatriProfile } from "@hub/contract/matrimonial";
import { formatPhone } from "@hub/contract/phone";
import { useTranslation } from "react-i18next";
import { useDeleteMatriProfile, useHideMatriProfile, useOwnMatriProfile } from "../../api/matrimonial.api";
import { useMe } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SwitchRow } from "../../components/SwitchRow";
import { communityDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { StatusBadge } from "./ProfileCard";
import { ProfileDetails } from "./ProfileDetails";

function Introduction() {
  const { t } = useTranslation();
  return (["profile", "browse", "contact"] as const).map((step) => (
    <Card key={step}>
      <AppText variant="heading">{t(`matrimonial.intro.${step}.title`)}</AppText>
      <AppText>{t(`matrimonial.intro.${step}.text`)}</AppText>
    </Card>
  ));
}

function OwnProfile({ profile }: { profile: OwnMatriProfile }) {
  const { t } = useTranslation();
  const hide = useHideMatriProfile();
  const remove = useDeleteMatriProfile();

  async function askToDelete() {
    const question = {
      title: t("matrimonial.own.deleteQuestion"),
      message: t("matrimonial.own.deleteEffect"),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if (await confirm(question)) remove.fire({});
  }

  return (
    <>
      <Card>
        <Row>
          <StatusBadge status={profile.status} />
        </Row>
        <AppText>{t(`matrimonial.own.${profile.status}`)}</AppText>
        {!!profile.rejectReason && <Fact label={t("common.reason")} value={profile.rejectReason} />}
        <SwitchRow
          writes
          label={t("matrimonial.own.hide")}
          value={profile.status === "hidden"}
          onChange={(hidden) => hide.fire({ body: { hidden } })}
        />
      </Card>
      <ProfileDetails profile={profile} />
      <Card>
        <Fact label={t("matrimonial.fields.contactPhone")} value={formatPhone(profile.contactPhone)} />
        <AppText variant="small" color="quiet">
          {t("matrimonial.form.phoneHint")}
        </AppText>
      </Card>
      <Button writes kind="danger" label={t("matrimonial.own.delete")} busy={remove.busy} onPress={askToDelete} />
    </>
  );
}

/** Also stands in for the screens that need an approved profile, since it says how to get one. */
export function OwnProfilePage({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const own = useOwnMatriProfile();
  const dob = useMe().data?.dob;
  const tooYoung = dob !== undefined && ageOn(communityDate(), dob) < ADULT_AGE;

  const footer = tooYoung ? (
    <Notice tone="waiting" text={t("errors.ADULTS_ONLY")} />
  ) : (
    <Button
      label={t(own.data ? "matrimonial.own.edit" : "matrimonial.own.create")}
      onPress={() => navigation.navigate("EditMatriProfile")}
    />
  );
  return (
    <Screen title={title} footer={own.data !== undefined && footer}>
      <QueryState query={own}>
        {(profile) => (profile ? <OwnProfile profile={profile} /> : <Introduction />)}
      </QueryState>
    </Screen>
  );
}

export default function OwnMatriProfileScreen() {
  const { t } = useTranslation();
  return <OwnProfilePage title={t("matrimonial.own.title")} />;
}
