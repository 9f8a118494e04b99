import { AWARDS, type AwardReason } from "@hub/contract/points";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMe } from "../../api/members.api";
import { useTodaysAwards } from "../../api/points.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Tappable } from "../../components/Tappable";
import { formatChange, formatPoints } from "../../format/points";
import { useAppNavigation } from "../../navigation/hooks";
import { space } from "../../theme/metrics";

const AWARD_REASONS = Object.keys(AWARDS) as AwardReason[];

function Line({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row spread>
      <AppText>{label}</AppText>
      <View>{children}</View>
    </Row>
  );
}

function Progress({ reason, done }: { reason: "post" | "comment"; done: number }) {
  const { t } = useTranslation();
  const { points, perDay } = AWARDS[reason];
  return (
    <Line label={t(`points.today.${reason}s`, { points })}>
      <AppText variant="strong">{t("points.today.progress", { done, cap: perDay })}</AppText>
    </Line>
  );
}

function HowToEarn({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function writePost() {
    onClose();
    navigation.navigate("NewPost");
  }

  const close = <Button kind="plain" label={t("common.close")} onPress={onClose} />;
  return (
    <Dialog title={t("points.earning.title")} footer={close} onClose={onClose}>
      {AWARD_REASONS.map((reason) => (
        <Line key={reason} label={t(`points.earning.${reason}`, { perDay: AWARDS[reason].perDay })}>
          <Badge tone="good" label={formatChange(AWARDS[reason].points)} />
        </Line>
      ))}
      <AppText color="quiet">{t("points.earning.limits")}</AppText>
      <Button kind="secondary" label={t("points.earning.writePost")} onPress={writePost} />
    </Dialog>
  );
}

export function PointsSummary() {
  const { t } = useTranslation();
  const balance = useMe().data?.points;
  const today = useTodaysAwards();
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Card look="coral" style={styles.tight}>
        <AppText variant="small">{t("points.balance")}</AppText>
        <AppText variant="figure" testID="balance">
          {balance !== undefined && formatPoints(balance)}
        </AppText>
        <AppText variant="small">{t("points.meaning")}</AppText>
      </Card>
      <Card style={styles.today}>
        <Row spread wrap gap="none">
          <AppText variant="strong">{t("points.today.title")}</AppText>
          <Tappable onPress={() => setExplaining(true)} style={styles.link}>
            <AppText variant="label" color="action">
              {t("points.earning.title")}
            </AppText>
          </Tappable>
        </Row>
        <QueryState query={today}>
          {({ opened, joinedToday, posts, comments, owed }) => (
            <Column gap="sm">
              <Line label={t("points.today.opened")}>
                {opened ? (
                  <Badge tone="good" label={formatChange(AWARDS.daily_open.points)} />
                ) : (
                  <Badge label={joinedToday ? t("points.today.fromTomorrow") : formatChange(0)} />
                )}
              </Line>
              <Progress reason="post" done={posts} />
              <Progress reason="comment" done={comments} />
              {owed > 0 && <Notice tone="waiting" text={t("points.owed", { points: formatPoints(owed) })} />}
            </Column>
          )}
        </QueryState>
      </Card>
      {explaining && <HowToEarn onClose={() => setExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 0 },
  today: { gap: 0, paddingTop: space.xs },
  link: { justifyContent: "center" },
});
