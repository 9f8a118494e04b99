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

export function inFeet(cm: number) {
  const inches = Math.round(cm / CM_PER_INCH);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

/** An inch spans several centimetres, so the saved height stands for as long as it reads the same. */
export function inCentimetres(feet: number, inches: number, savedCm?: number): number {
  const allInches = feet * 12 + inches;
  return savedCm && Math.round(savedCm / CM_PER_INCH) === allInches ? savedCm : Math.round(allInches * CM_PER_INCH);
}

export const formatHeight = (cm: number) => t("matrimonial.heightValue", { cm, ...inFeet(cm) });

/** A profile has no name, so its age and city head it. */
export const headlineOf = ({ age, city }: MatriProfile) => t("matrimonial.headline", { age, city: formatCity(city) });
