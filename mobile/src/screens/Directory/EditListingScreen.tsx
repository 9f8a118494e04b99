import { useTranslation } from "react-i18next";
import { useOwnListing } from "../../api/directory.api";
import { QueryScreen } from "../../components/QueryScreen";
import { ListingForm } from "./ListingForm";

export default function EditListingScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("directory.listing.mine")} query={useOwnListing()}>
      {(listing) => <ListingForm listing={listing ?? undefined} />}
    </QueryScreen>
  );
}
