import type { ReviewedProfile } from "@hub/contract/matrimonial";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApproveMatriProfile, useMatriProfileToReview, useRejectMatriProfile } from "../../api/matrimonial.api";
import { Button } from "../../components/Button";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { useGoBack, useParams } from "../../navigation/hooks";
import { askReason } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { StatusBadge } from "./ProfileCard";
import { ProfileDetails } from "./ProfileDetails";

function Decision({ profile: { id, status, updatedAt } }: { profile: ReviewedProfile }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const approve = useApproveMatriProfile();
  const reject = useRejectMatriProfile();
  // A refetch may swap the profile under the admin's thumb, so a newer one must be acknowledged.
  const [seenAt, setSeenAt] = useState(updatedAt);

  function leaveAs(outcome: "approved" | "rejected") {
    showToast(t(`matrimonial.review.${outcome}`));
    goBack();
  }

  async function askToReject() {
    const sent = await askReason({
      title: t("matrimonial.review.rejectQuestion"),
      message: t("matrimonial.review.rejectEffect"),
      fieldLabel: t("common.reason"),
      confirmLabel: t("matrimonial.review.reject"),
      destructive: true,
      send: (reason) => reject.run({ params: { id }, body: { reason } }),
    });
    if (sent) leaveAs("rejected");
  }

  if (status === "pending" && seenAt !== updatedAt)
    return (
      <Notice tone="waiting" text={t("errors.CHANGED_MEANWHILE")}>
        <Button kind="secondary" label={t("matrimonial.review.seen")} onPress={() => setSeenAt(updatedAt)} />
      </Notice>
    );
  return (
    <Row wrap gap="sm">
      <Button writes grow kind="danger" label={t("matrimonial.review.reject")} onPress={askToReject} />
      {status !== "approved" && (
        <Button
          writes
          grow
          label={t("matrimonial.review.approve")}
          busy={approve.busy}
          onPress={() => approve.fire({ params: { id }, body: { updatedAt } }, () => leaveAs("approved"))}
        />
      )}
    </Row>
  );
}

export default function ReviewMatriProfileScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"ReviewMatriProfile">();
  const title = t("matrimonial.form.title");
  return (
    <QueryScreen title={title} query={useMatriProfileToReview(id)}>
      {(profile) => (
        <Screen title={title} footer={<Decision key={id} profile={profile} />}>
          <Row>
            <StatusBadge status={profile.status} />
          </Row>
          {!!profile.rejectReason && <Fact label={t("common.reason")} value={profile.rejectReason} />}
          <ProfileDetails profile={profile} />
        </Screen>
      )}
    </QueryScreen>
  );
}
