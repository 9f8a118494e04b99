import type { OwnStore } from "@hub/contract/stores";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../api/members.api";
import { useCanPurchase, useMyStore } from "../../api/stores.api";
import { QueryScreen } from "../../components/QueryScreen";
import { Empty } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { StoreInvitation } from "./StoreInvitation";

/** Keeps a screen that sells off the platforms where the community does not sell. */
export function WherePlansAreSold({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const canPurchase = useCanPurchase();
  return (
    <QueryScreen title={title} query={useCommunity()}>
      {() =>
        canPurchase ? (
          children
        ) : (
          <Screen title={title}>
            <Empty text={t("stores.plans.notSoldHere")} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

/** For a screen about the member's own store, which they may not have yet. */
export function WithMyStore({ title, children }: { title: string; children: (store: OwnStore) => ReactNode }) {
  return (
    <QueryScreen title={title} query={useMyStore()}>
      {(store) =>
        store ? (
          children(store)
        ) : (
          <WherePlansAreSold title={title}>
            <StoreInvitation title={title} />
          </WherePlansAreSold>
        )
      }
    </QueryScreen>
  );
}
