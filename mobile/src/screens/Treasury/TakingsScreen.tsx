import { formatRupees } from "@hub/contract/money";
import { financialYearName, type Takings } from "@hub/contract/treasury";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTakings, useTakingsExport } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { BarChart } from "../../components/BarChart";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { Fact } from "../../components/Fact";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatMonth } from "../../format/dates";

function YearOfTakings({ takings: { months } }: { takings: Takings }) {
  const { t } = useTranslation();
  const received = months.reduce((sum, month) => sum + month.receivedMinor, 0);
  const reversed = months.reduce((sum, month) => sum + month.reversedMinor, 0);
  const bars = months.map(({ month, receivedMinor, reversedMinor }) => ({
    label: formatMonth(month),
    value: receivedMinor - reversedMinor,
  }));
  return (
    <>
      <Card>
        <AppText color="quiet">{t("stores.takings.net")}</AppText>
        <AppText variant="figure">{formatRupees(received - reversed)}</AppText>
        <Fact label={t("stores.takings.received")} value={formatRupees(received)} />
        <Fact label={t("stores.payment.status.reversed")} value={formatRupees(reversed)} />
      </Card>
      <Card>
        <BarChart title={t("stores.takings.byMonth")} bars={bars} format={formatRupees} />
        {bars.map(({ label, value }) => value !== 0 && <Fact key={label} label={label} value={formatRupees(value)} />)}
      </Card>
    </>
  );
}

export default function TakingsScreen() {
  const { t } = useTranslation();
  const [chosenYear, setChosenYear] = useState<number>();
  const query = useTakings(chosenYear);
  const csv = useTakingsExport();
  const year = query.data?.year;
  const footer = year && (
    <Button
      label={t("stores.takings.export")}
      busy={csv.busy}
      onPress={() => csv.save({ query: { year } }, `takings-${financialYearName(year)}.csv`)}
    />
  );
  return (
    <Screen title={t("stores.takings.title")} footer={footer}>
      <QueryState query={query}>
        {(takings) => (
          <>
            <Choices
              scrolls
              label={t("stores.takings.year")}
              options={takings.years.map((value) => ({ value, label: financialYearName(value) }))}
              value={takings.year}
              onChange={setChosenYear}
            />
            <YearOfTakings takings={takings} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
