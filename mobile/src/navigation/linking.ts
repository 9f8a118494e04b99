import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { SERVER_URL } from "../device/server-url";
import { SCREENS } from "./areas";
import type { AppParams } from "./types";

export const linking: LinkingOptions<AppParams> = {
  prefixes: ["communityhub://", `${SERVER_URL}/app`],
  config: {
    path: Platform.OS === "web" ? "app" : undefined,
    initialRouteName: "Home",
    screens: {
      SignIn: "sign-in",
      ProfileSetup: "welcome",
      Home: { screens: { Feed: "feed", Market: "market", Directory: "directory", Dharma: "dharma", Me: "me" } },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};
