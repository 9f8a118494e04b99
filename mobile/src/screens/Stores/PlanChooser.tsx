import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { Empty, QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Tappable } from "../../components/Tappable";
import { PlanCard } from "./PlanCard";
import { StepHeader } from "./StepHeader";

interface Offer {
  plans: ReturnType<typeof usePlans>;
  /** The plan that the store has now. */
  currentId?: string;
}

interface Choice {
  chosenId?: string;
  onChoose?: (planId: string) => void;
}

export function OfferedPlans({ plans, chosenId, currentId, onChoose }: Offer & Choice) {
  const { t } = useTranslation();
  const cards = plans.items?.map((plan) => {
    const selected = plan.id === chosenId;
    const badge = plan.id === currentId ? t("stores.plans.current") : undefined;
    const card = <PlanCard key={plan.id} plan={plan} selected={onChoose && selected} badge={badge} />;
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

interface Props extends Offer {
  /** The first step of opening a store, and not a change of plan. */
  opening: boolean;
  onContinue: (planId: string) => void;
}

export function PlanChooser({ opening, onContinue, ...offer }: Props) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = offer.plans.items?.find(({ id }) => id === chosenId);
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
      <OfferedPlans {...offer} chosenId={chosenId} onChoose={setChosenId} />
    </Screen>
  );
}
