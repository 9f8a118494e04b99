import type { OfferedBenefit } from "@hub/contract/benefits";
import type { Redemption } from "@hub/contract/redemptions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBenefits, useCodes, usePointsHistory, useRedeem, useUnusedCodes } from "../../api/points.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { Notice } from "../../components/Notice";
import { PagedList, type Pages } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { BenefitCard } from "./BenefitCard";
import { BenefitDialog } from "./BenefitDialog";
import { CodeCard, PastCodeCard, statusOf } from "./CodeCard";
import { byDay, LedgerDayCard, type LedgerDay } from "./LedgerDayCard";
import { PointsSummary } from "./PointsSummary";

const SECTIONS = ["benefits", "codes", "history"] as const;

type Listed = OfferedBenefit | Redemption | LedgerDay;

function ExpiredCardNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice tone="waiting" text={t("points.benefit.cardExpired")}>
      <Button
        kind="secondary"
        label={t("points.benefit.openCard")}
        onPress={() => navigation.navigate("Home", { screen: "Me" }, { pop: true })}
      />
    </Notice>
  );
}

export default function PointsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const asked = useParams<"Points">()?.section;
  const section = SECTIONS.find((name) => name === asked) ?? "benefits";
  const benefits = useBenefits();
  const codes = useCodes();
  const unused = useUnusedCodes().items?.filter((code) => statusOf(code) === "issued") ?? [];
  const history = usePointsHistory();
  // Held here and not in the dialog, so that closing it does not forget an attempt whose reply was lost.
  const redeem = useRedeem();
  const [opened, setOpened] = useState<OfferedBenefit>();
  const offer = benefits.items?.find(({ id }) => id === opened?.id) ?? opened;

  const openCode = ({ id }: Redemption) => navigation.navigate("BenefitCode", { id });
  const holdsCodeFor = ({ id }: OfferedBenefit) => unused.some(({ benefit }) => benefit.id === id);

  function openBenefit(benefit: OfferedBenefit) {
    redeem.reset();
    setOpened(benefit);
  }

  function showNewCode(code: Redemption) {
    setOpened(undefined);
    openCode(code);
  }

  /** A failure shows in the dialog. */
  const spendOn = ({ id, pointsCost }: OfferedBenefit) =>
    redeem.run({ body: { benefitId: id, pointsCost } }).then(showNewCode, () => undefined);

  const past = codes.items?.filter(({ id }) => !unused.some((code) => code.id === id)) ?? [];
  // One list for all three sections, so that switching keeps the scroll position.
  const lists: Record<typeof section, Pages<Listed>> = {
    benefits,
    codes: { ...codes, items: [...unused, ...past] },
    history: { ...history, items: byDay(history.items) },
  };
  const empty = {
    benefits: t("points.benefit.empty"),
    codes: t("points.code.empty"),
    history: t("points.history.empty"),
  };

  function renderItem(item: Listed) {
    if ("entries" in item) return <LedgerDayCard day={item} />;
    if (!("code" in item))
      return <BenefitCard benefit={item} holdsCode={holdsCodeFor(item)} onOpen={() => openBenefit(item)} />;
    const Code = statusOf(item) === "issued" ? CodeCard : PastCodeCard;
    return <Code redemption={item} onPress={() => openCode(item)} />;
  }

  const header = (
    <>
      <PointsSummary />
      <Choices
        label={t("points.title")}
        options={SECTIONS.map((value) => ({ value, label: t(`points.sections.${value}`) }))}
        value={section}
        onChange={(chosen) => navigation.setParams({ section: chosen })}
      />
      {section === "benefits" && benefits.items?.some(({ blocker }) => blocker === "CARD_EXPIRED") && (
        <ExpiredCardNotice />
      )}
    </>
  );
  return (
    <Screen list title={t("points.title")}>
      <PagedList pages={lists[section]} header={header} empty={empty[section]} renderItem={renderItem} />
      {offer && (
        <BenefitDialog
          benefit={offer}
          holdsCode={holdsCodeFor(offer)}
          attempt={redeem}
          onRedeem={spendOn}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
