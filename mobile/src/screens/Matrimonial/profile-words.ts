import type { MatriProfile } from "@hub/contract/matrimonial";
import { t } from "i18next";
import { formatCity } from "../../format/places";

const CM_PER_INCH = 2.54;

export const SECTS = ["Sthanakvasi", "Murtipujak", "Terapanthi", "Digambar", "Other"] as const;

/** A sect that the form does not offer is shown as it was stored. */
export function sectName(sect: string): string {
  const listed = SECTS.find((name) => name === sect);
  return listed ? t(`matrimonial.sects.${listed}`) : sect;
}

export function formatHeight(cm: number): string {
  const inches = Math.round(cm / CM_PER_INCH);
  return t("matrimonial.heightValue", { cm, feet: Math.floor(inches / 12), inches: inches % 12 });
}

/** A profile has no name, so its age and city head it. */
export const headlineOf = ({ age, city }: MatriProfile) => t("matrimonial.headline", { age, city: formatCity(city) });
