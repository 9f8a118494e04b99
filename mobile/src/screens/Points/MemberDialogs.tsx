import { typedNumber, wholeNumber } from "@hub/contract/fields";
import {
  adjustmentInput,
  cardInput,
  cardsExtension,
  type CardsExtension,
  type ManagedMember,
} from "@hub/contract/member-admin";
import { MAX_POINTS } from "@hub/contract/points";
import dayjs from "dayjs";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { countExpiringCards, useAdjustPoints, useExtendCards, useSetCardValidity } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { communityDate, formatDate } from "../../format/dates";
import { counted } from "../../format/points";
import { FormDialog } from "../../forms/FormDialog";
import { FormChoice, FormDate, FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { showToast } from "../../store/toast.store";

interface Props {
  member: ManagedMember;
  onClose: () => void;
}

const DIRECTIONS = ["give", "take"] as const;
const adjustmentForm = adjustmentInput.extend({
  direction: z.string(),
  delta: typedNumber(wholeNumber(1, MAX_POINTS)),
});

export function AdjustPointsDialog({ member, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(adjustmentForm, { direction: "give", delta: "", note: "" });
  const adjust = useAdjustPoints();
  const save = form.submit(async ({ direction, delta, note }) => {
    const body = { delta: direction === "give" ? delta : -delta, note };
    const { balance } = await adjust.run({ params: { id: member.id }, body });
    showToast(t("points.members.adjusted", counted(balance)));
    onClose();
  });
  return (
    <FormDialog title={t("points.members.adjust")} form={form} onSave={save} onClose={onClose}>
      <FormChoice
        control={form.control}
        name="direction"
        label={member.name}
        hint={t("points.members.holds", counted(member.points))}
        options={DIRECTIONS.map((value) => ({ value, label: t(`points.members.${value}`) }))}
      />
      <FormText control={form.control} name="delta" label={t("points.members.points")} inputMode="numeric" />
      <FormText
        control={form.control}
        name="note"
        label={t("points.members.note")}
        hint={t("points.members.noteHint")}
      />
    </FormDialog>
  );
}

/** A year on from the card's last day, or from today if that has passed. */
function aYearOn(validUntil: string): string {
  const today = communityDate();
  return dayjs(validUntil > today ? validUntil : today)
    .add(1, "year")
    .format("YYYY-MM-DD");
}

export function ExtendCardDialog({ member, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(cardInput, { validUntil: aYearOn(member.card.validUntil) });
  const setValidity = useSetCardValidity();
  const save = form.submit(async (body) => {
    await setValidity.run({ params: { id: member.id }, body });
    showToast(t("points.cards.extended", counted(1)));
    onClose();
  });
  return (
    <FormDialog title={t("points.cards.extend")} form={form} onSave={save} onClose={onClose}>
      <AppText>{t("points.cards.endsNow", { name: member.name, date: formatDate(member.card.validUntil) })}</AppText>
      <FormDate control={form.control} name="validUntil" label={t("points.cards.validUntil")} />
    </FormDialog>
  );
}

/** The first press counts the cards, and the second, on the same dates, extends them. */
export function ExtendCardsDialog({ onClose }: Pick<Props, "onClose">) {
  const { t } = useTranslation();
  const form = useSchemaForm(cardsExtension, { expiringBefore: "", validUntil: "" });
  const typed = useWatch({ control: form.control });
  const extend = useExtendCards();
  const [lastCount, setLastCount] = useState<CardsExtension & { count: number }>();
  const preview =
    lastCount?.expiringBefore === typed.expiringBefore && lastCount?.validUntil === typed.validUntil && lastCount;
  const count = preview ? preview.count : 0;

  const save = form.submit(async (body) => {
    if (count === 0) return setLastCount({ ...body, ...(await countExpiringCards(body.expiringBefore)) });
    showToast(t("points.cards.extended", counted((await extend.run({ body })).extended)));
    onClose();
  });
  return (
    <FormDialog
      title={t("points.cards.extendMany")}
      form={form}
      saveLabel={count > 0 ? t("points.cards.extendThese", counted(count)) : t("points.cards.count")}
      onSave={save}
      onClose={onClose}
    >
      <AppText color="quiet">{t("points.cards.manyIntro")}</AppText>
      <FormDate control={form.control} name="expiringBefore" label={t("points.cards.expiringBefore")} />
      <FormDate control={form.control} name="validUntil" label={t("points.cards.validUntil")} />
      {preview && (
        <Notice
          tone="waiting"
          text={
            count > 0
              ? t("points.cards.manyEffect", { ...counted(count), date: formatDate(preview.validUntil) })
              : t("points.cards.noneExpiring")
          }
        />
      )}
    </FormDialog>
  );
}
