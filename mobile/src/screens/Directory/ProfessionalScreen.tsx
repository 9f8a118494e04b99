import type { Professional } from "@hub/contract/professionals";
import { useTranslation } from "react-i18next";
import MapPinIcon from "react-native-heroicons/outline/MapPinIcon";
import PhoneIcon from "react-native-heroicons/outline/PhoneIcon";
import { useProfessional } from "../../api/directory.api";
import { isRefusal } from "../../api/failure";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { callPhone } from "../../device/links";
import { openMap } from "../../device/maps";
import { useParams } from "../../navigation/hooks";
import { ProfessionalDetails } from "./ProfessionalParts";

function ContactButtons({ professional: { phone, city } }: { professional: Professional }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Button grow icon={PhoneIcon} label={t("common.call")} onPress={() => callPhone(phone)} />
      <Button
        grow
        kind="secondary"
        icon={MapPinIcon}
        label={t("directory.openMap")}
        onPress={() => openMap({ address: city })}
      />
    </Row>
  );
}

export default function ProfessionalScreen() {
  const { t } = useTranslation();
  const query = useProfessional(useParams<"Professional">().id);
  const footer = query.data && !isRefusal(query.error) && <ContactButtons professional={query.data} />;
  return (
    <Screen title={t("directory.professionals.detail")} footer={footer}>
      <QueryState query={query}>{(professional) => <ProfessionalDetails professional={professional} />}</QueryState>
    </Screen>
  );
}
