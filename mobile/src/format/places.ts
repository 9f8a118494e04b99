import { cityIn } from "@hub/contract/cities";
import { currentLanguage } from "../i18n/languages";

export const formatCity = (city: string) => cityIn(currentLanguage(), city);
