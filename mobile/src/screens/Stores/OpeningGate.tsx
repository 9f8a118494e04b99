import { ADULT_AGE, ageOn } from "@hub/contract/age";
import type { Me } from "@hub/contract/members";
import type { OwnStore } from "@hub/contract/stores";
import { CommonActions, useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/members.api";
import { useMyStore } from "../../api/stores.api";
import { QueryScreen } from "../../components/QueryScreen";
import { Empty, Loading } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { communityDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { WherePlansAreSold } from "./StoreGates";

const OPENING_STEPS = ["OpenStore", "DescribeStore"];

/** Once the store exists, whether from a moment or a month ago, the steps that made it leave the stack. */
function Onwards({ store: { status, planId } }: { store: OwnStore }) {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (status !== "pending_payment") return navigation.popTo("MyStore");
      navigation.dispatch((state) => {
        const earlier = state.routes.filter(({ name }) => !OPENING_STEPS.includes(name));
        const routes = [...earlier, { name: "Checkout", params: { planId } }];
        return CommonActions.reset({ ...state, index: earlier.length, routes });
      });
    }, [navigation, status, planId]),
  );
  return <Loading />;
}

/** For a step of opening a store, which only an adult without one can take. */
export function OpeningGate({ children }: { children: (me: Me) => ReactNode }) {
  const { t } = useTranslation();
  const title = t("stores.open.title");
  const myStore = useMyStore();
  const member = useMe();

  const step = (me: Me) =>
    ageOn(communityDate(), me.dob) >= ADULT_AGE ? (
      children(me)
    ) : (
      <Screen title={title}>
        <Empty text={t("errors.ADULTS_ONLY")} />
      </Screen>
    );

  return (
    <WherePlansAreSold title={title}>
      <QueryScreen title={title} query={myStore}>
        {(store) =>
          store ? (
            <Onwards store={store} />
          ) : (
            <QueryScreen title={title} query={member}>
              {step}
            </QueryScreen>
          )
        }
      </QueryScreen>
    </WherePlansAreSold>
  );
}
