import type { OfferedBenefit } from "@hub/contract/benefits";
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

function Terms({ benefit, spending }: { benefit: OfferedBenefit; spending: boolean }) {
  const { t } = useTranslation();
  const balance = useMe().data?.points;
  const { pointsCost, storeName, perMemberLimit, endsAt, codeValidDays } = benefit;
  const smallPrint = [
    storeName && t("points.benefit.collectAt", { store: storeName }),
    endsAt && t("points.benefit.until", { date: formatDate(endsAt) }),
    perMemberLimit && t("points.benefit.perMember", counted(perMemberLimit)),
    t("points.benefit.codeLasts", counted(codeValidDays)),
    pointsCost > 0 && t("points.benefit.refundable"),
  ];
  return (
    <>
      <Column gap="xs">
        <Fact
          label={t("points.benefit.cost")}
          value={pointsCost === 0 ? t("points.benefit.free") : t("points.amount", counted(pointsCost))}
        />
        {spending && pointsCost > 0 && balance !== undefined && balance >= pointsCost && (
          <Fact label={t("points.benefit.balanceAfter")} value={formatPoints(balance - pointsCost)} />
        )}
      </Column>
      <AppText variant="small" color="quiet">
        {smallPrint.filter(Boolean).join(" ")}
      </AppText>
    </>
  );
}

interface Props {
  benefit: OfferedBenefit;
  holdsCode: boolean;
  attempt: { busy: boolean; error: Error | null };
  onRedeem: () => void;
  onClose: () => void;
}

/** A benefit in full, and the one place where points are spent. */
export function BenefitDialog({ benefit, holdsCode, attempt: { busy, error }, onRedeem, onClose }: Props) {
  const { t } = useTranslation();
  const { title, description, imageUrl, blocker } = benefit;
  // The points may be spent already, so the retry stays on offer whatever the benefit now says.
  const unanswered = error !== null && !isRefusal(error);
  const settled = !unanswered && !busy;
  const blocked = settled && blocker;
  return (
    <Dialog title={title} onClose={onClose}>
      {!!imageUrl && <Picture full url={imageUrl} name={title} aspectRatio={2} />}
      {!!description && <AppText>{description}</AppText>}
      <Terms benefit={benefit} spending={!blocker && !unanswered} />
      {blocked && !error && <Obstacle benefit={benefit} blocker={blocked} />}
      {settled && !blocker && holdsCode && <Notice tone="waiting" text={t("points.benefit.anotherCode")} />}
      {unanswered ? <Notice tone="danger" text={t("points.benefit.unanswered")} /> : <ErrorNotice error={error} />}
      {!blocked && (
        <Button
          writes
          label={t(unanswered ? "common.retry" : "points.benefit.confirm")}
          busy={busy}
          onPress={onRedeem}
        />
      )}
      <Button kind="plain" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
}
