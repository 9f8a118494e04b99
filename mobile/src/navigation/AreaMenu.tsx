import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../api/members.api";
import { MenuRow } from "../components/MenuRow";
import type { ScreenEntry } from "./area";
import { SCREENS } from "./areas";
import { useAppNavigation } from "./hooks";
import type { AppParams } from "./types";

interface Props {
  place: NonNullable<ScreenEntry["menu"]>["place"];
  /** Only the entries whose order lies in this range. */
  orders?: { from: number; to: number };
  trailing?: Partial<Record<keyof AppParams, ReactNode>>;
}

/** The rows that the areas list for one menu. */
export function AreaMenu({ place, orders, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const community = useCommunity().data;
  return SCREENS.flatMap(([name, { menu }]) => (menu?.place === place ? [{ name, ...menu }] : []))
    .filter(({ order }) => !orders || (order >= orders.from && order <= orders.to))
    .filter(({ shownIn }) => !shownIn || (community && shownIn(community)))
    .sort((a, b) => a.order - b.order)
    .map(({ name, label }) => (
      <MenuRow
        key={name}
        label={t(label)}
        trailing={trailing?.[name]}
        onPress={() => navigation.dispatch({ type: "NAVIGATE", payload: { name } })}
      />
    ));
}
