import { DefaultTheme, type Theme } from "@react-navigation/native";
import { colors } from "./colors";

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.cardBorder,
    notification: colors.action,
  },
};
