import type { OfferedBenefit } from "@hub/contract/benefits";
import type { PointEntry } from "@hub/contract/points";
import type { Redemption } from "@hub/contract/redemptions";
import { useTranslation } from "react-i18next";
import { useBenefits, useCodes, usePointsHistory, useRedeem, useUnusedCodes } from "../../api/points.api";
import { Choices } from "../../components/Chips";
import { PagedList, type Pages } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { BenefitCard } from "./BenefitCard";
import { CodeCard } from "./CodeCard";
import { EntryCard } from "./EntryCard";
import { PointsSummary } from "./PointsSummary";

const SECTIONS = ["benefits", "codes", "history"] as const;

type Listed = OfferedBenefit | Redemption | PointEntry;

export default function PointsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const asked = useParams<"Points">()?.section;
  const section = SECTIONS.find((name) => name === asked) ?? "benefits";
  const benefits = useBenefits();
  const codes = useCodes();
  const unused = useUnusedCodes().items ?? [];
  const history = usePointsHistory();
  const redeem = useRedeem();
  const openCode = ({ id }: Redemption) => navigation.navigate("BenefitCode", { id });

  async function askToRedeem({ id, title, pointsCost }: OfferedBenefit) {
    const sure = await confirm({
      title: t("points.benefit.question", { title }),
      message: t("points.benefit.effect", { points: pointsCost }),
      confirmLabel: t("points.benefit.confirm"),
    });
    if (sure) redeem.fire({ body: { benefitId: id, pointsCost } }, openCode);
  }

  const others = codes.items?.filter(({ id }) => !unused.some((code) => code.id === id)) ?? [];
  // One list for all three sections, so that switching keeps the scroll position.
  const lists: Record<typeof section, Pages<Listed>> = {
    benefits,
    codes: { ...codes, items: [...unused, ...others] },
    history,
  };
  const empty = {
    benefits: t("points.benefit.empty"),
    codes: t("points.code.empty"),
    history: t("points.history.empty"),
  };

  function renderItem(item: Listed) {
    if ("reason" in item) return <EntryCard entry={item} />;
    if ("code" in item) return <CodeCard redemption={item} onPress={() => openCode(item)} />;
    return <BenefitCard benefit={item} busy={redeem.busy} onRedeem={() => askToRedeem(item)} />;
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
    </>
  );
  return (
    <Screen list title={t("points.title")}>
      <PagedList pages={lists[section]} header={header} empty={empty[section]} renderItem={renderItem} />
    </Screen>
  );
}
