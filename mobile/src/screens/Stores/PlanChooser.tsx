import { useTranslation } from "react-i18next";
import { usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { Empty, QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Tappable } from "../../components/Tappable";
import { PlanCard } from "./PlanCard";
import { StepHeader } from "./StepHeader";

interface Choice {
  chosenId?: string;
  /** The plan that the store has now. */
  currentId?: string;
  onChoose?: (planId: string) => void;
}

export function OfferedPlans({ chosenId, currentId, onChoose }: Choice) {
  const { t } = useTranslation();
  const plans = usePlans();
  const cards = plans.items?.map((plan) => {
    const selected = plan.id === chosenId;
    const badge = plan.id === currentId ? t("stores.plans.current") : undefined;
    const card = <PlanCard key={plan.id} plan={plan} selected={selected} badge={badge} />;
    return onChoose ? (
      <Tappable key={plan.id} role="radio" aria-checked={selected} onPress={() => onChoose(plan.id)}>
        {card}
      </Tappable>
    ) : (
      card
    );
  });
  return (
    <QueryState query={plans}>
      {() =>
        cards?.length ? (
          <>
            <Column role={onChoose && "radiogroup"} aria-label={onChoose && t("stores.plans.choose")}>
              {cards}
            </Column>
            <AppText variant="small" color="quiet">
              {t("stores.plans.promise")}
            </AppText>
          </>
        ) : (
          <Empty text={t("stores.plans.none")} />
        )
      }
    </QueryState>
  );
}

interface Props extends Choice {
  /** The first step of opening a store, and not a change of plan. */
  opening: boolean;
  onContinue: (planId: string) => void;
}

export function PlanChooser({ opening, onContinue, ...choice }: Props) {
  const { t } = useTranslation();
  const chosen = usePlans().items?.find(({ id }) => id === choice.chosenId);
  const footer = (
    <Button
      disabled={!chosen}
      label={chosen ? t("stores.plans.continueWith", { plan: chosen.name }) : t("common.continue")}
      onPress={() => chosen && onContinue(chosen.id)}
    />
  );
  return (
    <Screen title={t(opening ? "stores.open.title" : "stores.changePlan")} footer={footer}>
      {opening ? (
        <StepHeader step={1} title={t("stores.plans.choose")} />
      ) : (
        <AppText>{t("stores.plans.changeHint")}</AppText>
      )}
      <OfferedPlans {...choice} />
    </Screen>
  );
}
