import type { Insights } from "@hub/contract/market";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useInsights } from "../../api/market.api";
import { AppText } from "../../components/AppText";
import { BarChart } from "../../components/BarChart";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Tappable } from "../../components/Tappable";
import { formatDay } from "../../format/dates";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { Totals, USUAL_PERIOD_DAYS } from "./InsightsCard";

const PERIODS = [7, USUAL_PERIOD_DAYS, 30];

function DailyChart({ insights, measure }: { insights: Insights; measure: "views" | "contacts" }) {
  const { t } = useTranslation();
  return (
    <BarChart
      title={t(`market.insights.daily.${measure}`)}
      color={measure === "views" ? "coral" : "good"}
      bars={insights.days.map((day) => ({ label: formatDay(day.date), value: day[measure] }))}
    />
  );
}

function TopProducts({ products }: { products: Insights["topProducts"] }) {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="heading">{t("market.insights.top")}</AppText>
      {products.length === 0 && <AppText color="quiet">{t("market.insights.noTop")}</AppText>}
      {products.map(({ id, name, thumbUrl, views, contacts }) => (
        <Tappable key={id} onPress={() => navigation.navigate("Product", { id })}>
          <Row>
            <Picture url={thumbUrl} name={name} size={48} />
            <Column grow gap="none">
              <AppText variant="strong">{name}</AppText>
              <AppText variant="small" color="quiet">
                {t("market.insights.views", { count: views })} · {t("market.insights.contacts", { count: contacts })}
              </AppText>
            </Column>
          </Row>
        </Tappable>
      ))}
    </Card>
  );
}

export default function StoreInsightsScreen() {
  const { t } = useTranslation();
  const [days, setDays] = useState(USUAL_PERIOD_DAYS);
  const query = useInsights(useParams<"StoreInsights">().id, days);
  return (
    <Screen title={t("market.insights.title")}>
      <Choices
        label={t("market.insights.period")}
        options={PERIODS.map((value) => ({ value, label: t("market.insights.days", { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      <QueryState query={query}>
        {(insights) => (
          <>
            <Card>
              <Row>
                <Totals insights={insights} />
              </Row>
              <DailyChart insights={insights} measure="views" />
              <DailyChart insights={insights} measure="contacts" />
            </Card>
            <TopProducts products={insights.topProducts} />
          </>
        )}
      </QueryState>
      <AppText variant="small" color="quiet">
        {t("market.insights.privacy")}
      </AppText>
    </Screen>
  );
}
