import { formatPhone } from "@hub/contract/phone";
import { problem } from "@hub/contract/problems";
import { listingInput, type Listing } from "@hub/contract/professionals";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSubmitListing } from "../../api/directory.api";
import { uploadFile } from "../../api/media.api";
import { useMe } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Choices } from "../../components/Chips";
import { Notice } from "../../components/Notice";
import { TextField } from "../../components/TextField";
import { formatCity } from "../../format/places";
import { FormCity, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { showToast } from "../../store/toast.store";
import { formatProfession, KNOWN_PROFESSIONS, storedProfession } from "./professions";
import { ProofField, type Proof } from "./ProofField";

const schema = listingInput.extend({
  description: listingInput.shape.description.unwrap(),
  proofUrl: z.custom<Proof>(Boolean, problem("proofMissing")),
});

function Introduction({ listing }: { listing?: Listing }) {
  const { t } = useTranslation();
  if (listing?.status === "verified") return <Notice text={t("directory.listing.recheckHint")} />;
  if (listing?.status === "rejected")
    return <Notice tone="waiting" text={t("directory.listing.rejected", { reason: listing.rejectReason })} />;
  return <AppText color="quiet">{t("directory.listing.intro")}</AppText>;
}

interface Props {
  listing?: Listing;
  /** Its screen goes on to show the saved listing, so there is nothing to go back to. */
  stays?: boolean;
}

export function ListingForm({ listing, stays }: Props) {
  const { t } = useTranslation();
  const me = useMe().data;
  const form = useSchemaForm(schema, {
    profession: formatProfession(listing?.profession ?? ""),
    qualification: listing?.qualification ?? "",
    regNo: listing?.regNo ?? "",
    city: formatCity(listing?.city ?? me?.city ?? ""),
    phone: formatPhone(listing?.phone ?? me?.phone ?? ""),
    description: listing?.description ?? "",
    proofUrl: listing?.proofUrl ?? "",
  });
  const { control } = form;
  const submit = useSubmitListing();
  const leave = useLeaveGuard(form.edited);
  const verified = listing?.status === "verified";

  const save = form.submit(async ({ proofUrl: proof, profession: typed, ...details }) => {
    const proofUrl = typeof proof === "string" ? proof : await uploadFile(proof, "proof");
    // So that a retry does not upload it again.
    form.setValue("proofUrl", proofUrl);
    // Another spelling of an untouched profession would send the listing back for verification.
    const profession =
      listing && typed === formatProfession(listing.profession) ? listing.profession : storedProfession(typed);
    await submit.run({ body: { ...details, profession, proofUrl } });
    if (stays) return;
    showToast(t("common.saved"));
    leave();
  });

  return (
    <FormScreen
      title={t("directory.listing.mine")}
      form={form}
      onSave={save}
      saveLabel={verified ? undefined : t("directory.listing.submit")}
    >
      <Introduction listing={listing} />
      <Controller
        control={control}
        name="profession"
        render={({ field: { value, onChange, ref }, fieldState }) => (
          <>
            <TextField
              ref={ref}
              label={t("directory.listing.profession")}
              value={value}
              onChange={onChange}
              problem={fieldState.error?.message}
            />
            <Choices
              scrolls
              label={t("directory.professionals.title")}
              options={KNOWN_PROFESSIONS.map(formatProfession).map((label) => ({ value: label, label }))}
              value={value}
              onChange={onChange}
            />
          </>
        )}
      />
      <FormText control={control} name="qualification" label={t("directory.listing.qualification")} />
      <FormText
        control={control}
        name="regNo"
        label={t("directory.listing.regNo")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormCity control={control} name="city" label={t("common.city")} />
      <FormText
        control={control}
        name="phone"
        label={t("common.phone")}
        hint={t("directory.listing.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormText control={control} name="description" label={t("directory.listing.description")} multiline />
      <Controller
        control={control}
        name="proofUrl"
        render={({ field, fieldState }) => (
          <ProofField value={field.value} onChange={field.onChange} problem={fieldState.error?.message} />
        )}
      />
    </FormScreen>
  );
}
