import type { OfferedBenefit } from "@hub/contract/benefits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal } from "../../api/failure";
import { useMe } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Fact } from "../../components/Fact";
import { Column } from "../../components/Layout";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Picture } from "../../components/Picture";
import { formatDate } from "../../format/dates";
import { counted, formatPoints } from "../../format/points";
import { Obstacle } from "./BenefitCard";

function Cost({ benefit: { pointsCost, blocker }, balance = 0 }: { benefit: OfferedBenefit; balance?: number }) {
  const { t } = useTranslation();
  if (pointsCost === 0) return <AppText variant="strong">{t("points.benefit.free")}</AppText>;
  return (
    <Column gap="xs">
      <Fact label={t("points.benefit.cost")} value={t("points.amount", counted(pointsCost))} />
      {!blocker && balance >= pointsCost && (
        <Fact label={t("points.benefit.balanceAfter")} value={formatPoints(balance - pointsCost)} />
      )}
    </Column>
  );
}

function Terms({ benefit }: { benefit: OfferedBenefit }) {
  const { t } = useTranslation();
  const { pointsCost, storeName, perMemberLimit, endsAt, codeValidDays } = benefit;
  const sentences = [
    storeName && t("points.benefit.collectAt", { store: storeName }),
    endsAt && t("points.benefit.until", { date: formatDate(endsAt) }),
    perMemberLimit && t("points.benefit.perMember", counted(perMemberLimit)),
    t("points.benefit.codeLasts", counted(codeValidDays)),
    pointsCost > 0 && t("points.benefit.refundable"),
  ];
  return (
    <AppText variant="small" color="quiet">
      {sentences.filter(Boolean).join(" ")}
    </AppText>
  );
}

interface Props {
  benefit: OfferedBenefit;
  holdsCode: boolean;
  attempt: { busy: boolean; error: Error | null };
  onRedeem: (benefit: OfferedBenefit) => void;
  onClose: () => void;
}

/** A benefit in full, and the one place where points are spent. */
export function BenefitDialog({ attempt: { busy, error }, onRedeem, onClose, ...offer }: Props) {
  const { t } = useTranslation();
  const current = { ...offer, balance: useMe().data?.points };
  const [agreed, setAgreed] = useState(current);
  const unanswered = error !== null && !isRefusal(error);
  // The points may be spent already. Until that is known, a retry must repeat exactly what was agreed to.
  const deal = busy || unanswered ? agreed : current;
  const { benefit, holdsCode, balance } = deal;
  const { title, description, imageUrl, blocker } = benefit;

  function redeem() {
    setAgreed(deal);
    onRedeem(benefit);
  }

  const footer = (
    <>
      {unanswered ? <Notice tone="danger" text={t("points.benefit.unanswered")} /> : <ErrorNotice error={error} />}
      {!blocker && (
        <Button writes label={t(unanswered ? "common.retry" : "points.benefit.confirm")} busy={busy} onPress={redeem} />
      )}
      <Button kind="plain" label={t("common.close")} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      {!blocker && !error && holdsCode && <Notice tone="waiting" text={t("points.benefit.anotherCode")} />}
      <Cost benefit={benefit} balance={balance} />
      {blocker && !error && <Obstacle benefit={benefit} blocker={blocker} />}
      {!!description && <AppText>{description}</AppText>}
      <Terms benefit={benefit} />
      {!!imageUrl && <Picture full url={imageUrl} name={title} aspectRatio={4 / 3} />}
    </Dialog>
  );
}
