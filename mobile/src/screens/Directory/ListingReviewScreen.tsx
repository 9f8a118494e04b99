import type { Listing } from "@hub/contract/professionals";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListingToReview, useRejectListing, useVerifyListing } from "../../api/directory.api";
import { isRefusal } from "../../api/failure";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Picture } from "../../components/Picture";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useGoBack, useParams } from "../../navigation/hooks";
import { askReason } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { OpenProofButton, ProfessionalDetails } from "./ProfessionalParts";

/** Decides on the version that the admin saw. A newer one has to be looked at first. */
function Decision({ listing: { id, status, updatedAt } }: { listing: Listing }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const verify = useVerifyListing();
  const reject = useRejectListing();
  const [seen, setSeen] = useState(updatedAt);

  function leaveAs(outcome: "verified" | "rejected") {
    showToast(t(`directory.review.${outcome}`));
    goBack();
  }

  async function askToReject() {
    const sent = await askReason({
      title: t("directory.review.rejectQuestion"),
      message: t("directory.review.rejectEffect"),
      fieldLabel: t("common.reason"),
      confirmLabel: t("directory.review.reject"),
      destructive: true,
      send: (reason) => reject.run({ params: { id }, body: { reason, updatedAt: seen } }),
    });
    if (sent) leaveAs("rejected");
  }

  if (seen !== updatedAt)
    return (
      <Notice tone="waiting" text={t("directory.review.changed")}>
        <Button kind="secondary" label={t("directory.review.checkedAgain")} onPress={() => setSeen(updatedAt)} />
      </Notice>
    );
  return (
    <Row wrap gap="sm">
      {status !== "rejected" && (
        <Button writes grow kind="danger" label={t("directory.review.reject")} onPress={askToReject} />
      )}
      {status !== "verified" && (
        <Button
          writes
          grow
          label={t("directory.review.verify")}
          busy={verify.busy}
          onPress={() => verify.fire({ params: { id }, body: { updatedAt: seen } }, () => leaveAs("verified"))}
        />
      )}
    </Row>
  );
}

export default function ListingReviewScreen() {
  const { t } = useTranslation();
  const query = useListingToReview(useParams<"ListingReview">().id);
  const footer = query.data && !isRefusal(query.error) && <Decision listing={query.data} />;
  return (
    <Screen title={t("directory.review.title")} footer={footer}>
      <QueryState query={query}>
        {(listing) => (
          <>
            {!!listing.rejectReason && (
              <Notice text={t("directory.listing.rejected", { reason: listing.rejectReason })} />
            )}
            <ProfessionalDetails professional={listing} />
            <OpenProofButton reread={query.refetch} />
            {listing.proofUrl.includes(".jpg") && (
              <Picture full url={listing.proofUrl} name={t("directory.listing.proof")} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
