import { MAX_UPLOAD_BYTES } from "@hub/contract/media";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import PaperClipIcon from "react-native-heroicons/outline/PaperClipIcon";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Notice } from "../../components/Notice";
import type { LocalFile } from "../../device/local-file";
import { pickDocument } from "../../device/pick-document";

const PROOF_TYPES = ["image/jpeg", "image/png", "image/webp", "application/pdf"];

/** The URL of an uploaded proof, a file just picked, or "" for none. */
export type Proof = string | LocalFile;

export function ProofField({
  value,
  onChange,
  problem,
}: {
  value: Proof;
  onChange: (proof: Proof) => void;
  problem?: string;
}) {
  const { t } = useTranslation();
  const [tooLarge, setTooLarge] = useState(false);

  async function choose() {
    const file = await pickDocument(PROOF_TYPES);
    if (!file) return;
    const fits = (file.size ?? 0) <= MAX_UPLOAD_BYTES;
    setTooLarge(!fits);
    if (fits) onChange(file);
  }

  return (
    <Field label={t("directory.listing.proof")} hint={t("directory.listing.proofHint")} problem={problem}>
      {!!value && <AppText>{typeof value === "string" ? t("directory.listing.proofOnFile") : value.name}</AppText>}
      <Button
        kind="secondary"
        icon={PaperClipIcon}
        label={t(value ? "directory.listing.replaceProof" : "directory.listing.chooseProof")}
        onPress={choose}
      />
      {tooLarge && <Notice tone="danger" text={t("directory.listing.proofTooLarge")} />}
    </Field>
  );
}
