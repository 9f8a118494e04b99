import { useTranslation } from "react-i18next";
import { useOwnListing } from "../../api/directory.api";
import { useMe } from "../../api/members.api";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { ListingForm } from "./ListingForm";
import { OpenProofButton, ProfessionalDetails, STATUS_TONES } from "./ProfessionalParts";

/** The form for a member without a listing, and its status from then on. */
export default function MyListingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useOwnListing();
  const me = useMe();
  // The form starts from the member's own city and phone.
  if (query.data === null)
    return (
      <QueryScreen title={t("directory.listing.mine")} query={me}>
        {() => <ListingForm stays />}
      </QueryScreen>
    );

  const footer = query.data && (
    <Button
      writes
      label={t(query.data.status === "rejected" ? "directory.listing.resubmit" : "common.edit")}
      onPress={() => navigation.navigate("EditListing")}
    />
  );
  return (
    <Screen title={t("directory.listing.mine")} footer={footer}>
      <QueryState query={query}>
        {(listing) =>
          listing && (
            <>
              <Notice
                tone={STATUS_TONES[listing.status]}
                text={t(`directory.listing.${listing.status}`, { reason: listing.rejectReason })}
              />
              <ProfessionalDetails professional={listing} />
              <OpenProofButton reread={query.refetch} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
