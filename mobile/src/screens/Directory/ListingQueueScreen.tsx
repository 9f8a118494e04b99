import { LISTING_STATUSES, type ListingStatus } from "@hub/contract/professionals";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListingQueue } from "../../api/directory.api";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { ProfessionalSummary } from "./ProfessionalParts";

export default function ListingQueueScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ListingStatus>("pending");
  const options = LISTING_STATUSES.map((value) => ({ value, label: t(`directory.listing.status.${value}`) }));
  return (
    <Screen list title={t("directory.review.title")}>
      <PagedList
        pages={useListingQueue(status)}
        header={
          <Choices label={t("directory.review.statusFilter")} options={options} value={status} onChange={setStatus} />
        }
        empty={t("directory.review.empty")}
        renderItem={(listing) => (
          <Card onPress={() => navigation.navigate("ListingReview", { id: listing.id })}>
            <ProfessionalSummary professional={listing} />
          </Card>
        )}
      />
    </Screen>
  );
}
