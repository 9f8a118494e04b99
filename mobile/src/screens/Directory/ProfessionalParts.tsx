import { formatPhone } from "@hub/contract/phone";
import type { Listing, Professional } from "@hub/contract/professionals";
import { useTranslation } from "react-i18next";
import DocumentTextIcon from "react-native-heroicons/outline/DocumentTextIcon";
import { absoluteUrl } from "../../api/client";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { openLink } from "../../device/links";
import { formatCity } from "../../format/places";
import { useIsTextLarge } from "../../theme/large-text";
import { formatProfession } from "./professions";

export const STATUS_TONES = { pending: "waiting", verified: "good", rejected: "danger" } as const;

export function ProfessionalSummary({ professional }: { professional: Professional }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { name, photoUrl, profession, city, status } = professional;
  return (
    <Row>
      {!isTextLarge && <Picture round size={56} url={photoUrl} name={name} />}
      <Column grow gap="xs">
        <AppText variant="strong">{name}</AppText>
        <AppText color="quiet">{`${formatProfession(profession)} · ${formatCity(city)}`}</AppText>
        <Badge tone={STATUS_TONES[status]} label={t(`directory.listing.status.${status}`)} />
      </Column>
    </Row>
  );
}

export function ProfessionalDetails({ professional }: { professional: Professional }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ProfessionalSummary professional={professional} />
        {!!professional.description && <AppText>{professional.description}</AppText>}
      </Card>
      <Card>
        <Fact label={t("directory.listing.qualification")} value={professional.qualification} />
        <Fact label={t("directory.listing.regNo")} value={professional.regNo} />
        <Fact label={t("common.phone")} value={formatPhone(professional.phone)} />
      </Card>
    </>
  );
}

/** A proof's link lasts only minutes, so the listing is read again for a fresh one. */
export function OpenProofButton({ reread }: { reread: () => Promise<{ data?: Listing | null }> }) {
  const { t } = useTranslation();

  async function open() {
    const { data } = await reread();
    if (data) await openLink(absoluteUrl(data.proofUrl));
  }

  return (
    <Button writes kind="secondary" icon={DocumentTextIcon} label={t("directory.listing.openProof")} onPress={open} />
  );
}
