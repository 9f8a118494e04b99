import type { Benefit, Blocker, OfferedBenefit } from "@hub/contract/benefits";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { PictureRow } from "../../components/PictureRow";
import { ProgressBar } from "../../components/ProgressBar";
import { Tappable } from "../../components/Tappable";
import { communityDate, formatDate } from "../../format/dates";
import { counted, formatPoints } from "../../format/points";
import { useTextGrowth } from "../../theme/typography";

const WORDS_WIDTH = 160;
const PICTURE_SIZE = 56;

export const startsLater = ({ startsAt }: Benefit) => !!startsAt && communityDate(startsAt) > communityDate();

export function BenefitSummary({ benefit: { title, imageUrl, pointsCost, stock, storeName } }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const terms = [
    pointsCost === 0 ? t("points.benefit.free") : t("points.amount", counted(pointsCost)),
    !!stock && t("points.benefit.left", { stock: formatPoints(stock) }),
  ];
  return (
    <PictureRow picture={!!imageUrl && <Picture url={imageUrl} name={title} size={PICTURE_SIZE} />}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="small" color="quiet">
        {terms.filter(Boolean).join(" · ")}
      </AppText>
      {!!storeName && (
        <AppText variant="small" color="quiet">
          {t("points.benefit.at", { store: storeName })}
        </AppText>
      )}
    </PictureRow>
  );
}

/** Why a benefit cannot be had yet, at a glance. */
export function Obstacle({ benefit, blocker }: { benefit: OfferedBenefit; blocker: Blocker }) {
  const { t } = useTranslation();
  const { missingPoints, pointsCost, startsAt } = benefit;
  if (startsAt && startsLater(benefit))
    return <Badge tone="waiting" label={t("points.benefit.from", { date: formatDate(startsAt) })} />;
  if (blocker !== "INSUFFICIENT_POINTS") return <Badge label={t(`points.benefit.blockers.${blocker}`)} />;
  const toGo = t("points.benefit.toGo", { points: formatPoints(missingPoints) });
  return (
    <Column gap="xs">
      <AppText variant="label">{toGo}</AppText>
      <ProgressBar label={toGo} fraction={1 - missingPoints / pointsCost} />
    </Column>
  );
}

interface Props {
  benefit: OfferedBenefit;
  holdsCode: boolean;
  onOpen: () => void;
}

export function BenefitCard({ benefit, holdsCode, onOpen }: Props) {
  const { t } = useTranslation();
  const { title, imageUrl, blocker } = benefit;
  // The button moves below the words when a picture or large text leaves them too little room.
  const flexBasis = WORDS_WIDTH * useTextGrowth() + (imageUrl ? PICTURE_SIZE : 0);
  return (
    <Card>
      <Row wrap gap="sm">
        <Tappable onPress={() => onOpen()} style={[styles.summary, { flexBasis }]}>
          <BenefitSummary benefit={benefit} />
        </Tappable>
        {!blocker && (
          <Button
            writes
            grow
            label={t("points.benefit.redeem")}
            spokenLabel={t("points.benefit.redeemNamed", { title })}
            onPress={onOpen}
          />
        )}
      </Row>
      {holdsCode && <Badge tone="good" label={t("points.benefit.codeReady")} />}
      {blocker && <Obstacle benefit={benefit} blocker={blocker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1000, flexShrink: 1, justifyContent: "center" },
});
