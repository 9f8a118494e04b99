import type { Benefit, OfferedBenefit } from "@hub/contract/benefits";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Picture } from "../../components/Picture";
import { ProgressBar } from "../../components/ProgressBar";
import { formatDate } from "../../format/dates";

export function BenefitSummary({ benefit, children }: PropsWithChildren<{ benefit: Benefit }>) {
  const { t } = useTranslation();
  const { title, imageUrl, pointsCost, stock, perMemberLimit, startsAt, endsAt, storeName } = benefit;
  const terms = [
    pointsCost === 0 ? t("points.benefit.free") : t("points.amount", { count: pointsCost }),
    stock !== null && t("points.benefit.left", { stock }),
    perMemberLimit !== null && t("points.benefit.perMember", { limit: perMemberLimit }),
    startsAt && t("points.benefit.from", { date: formatDate(startsAt) }),
    endsAt && t("points.benefit.until", { date: formatDate(endsAt) }),
    storeName && t("points.benefit.at", { store: storeName }),
  ];
  return (
    <Row wrap>
      <Picture url={imageUrl} name={title} size={56} />
      <Column grow gap="none" style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color="quiet">
          {terms.filter(Boolean).join(" · ")}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

interface Props {
  benefit: OfferedBenefit;
  busy: boolean;
  onRedeem: () => void;
}

export function BenefitCard({ benefit, busy, onRedeem }: Props) {
  const { t } = useTranslation();
  const { title, description, blocker, pointsCost, missingPoints } = benefit;
  const toGo = t("points.benefit.toGo", { points: missingPoints });
  return (
    <Card>
      <BenefitSummary benefit={benefit}>
        {!blocker && (
          <Button
            writes
            label={t("points.benefit.redeem")}
            spokenLabel={t("points.benefit.redeemNamed", { title })}
            busy={busy}
            onPress={onRedeem}
          />
        )}
      </BenefitSummary>
      {!!description && <AppText variant="small">{description}</AppText>}
      {blocker === "INSUFFICIENT_POINTS" ? (
        <Column gap="xs">
          <AppText variant="label">{toGo}</AppText>
          <ProgressBar label={toGo} fraction={1 - missingPoints / pointsCost} />
        </Column>
      ) : (
        blocker && <Notice tone="waiting" text={t(`errors.${blocker}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { minWidth: 110 } });
