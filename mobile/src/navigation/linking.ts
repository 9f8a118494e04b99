import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { SERVER_URL } from "../device/server-url";
import { SCREENS } from "./areas";
import type { AppParams, TabParams } from "./types";

/** The tab that a link's first word belongs to. All others belong to Me. */
const TAB_OF: Record<string, keyof TabParams> = {
  "new-post": "Feed",
  posts: "Feed",
  market: "Market",
  professionals: "Directory",
  "my-listing": "Directory",
  sthanaks: "Directory",
  vihaar: "Directory",
  texts: "Dharma",
  quotes: "Dharma",
};

const tabBehind = (screen: string) =>
  TAB_OF[SCREENS.find(([name]) => name === screen)?.[1].path.split("/")[0] ?? ""] ?? "Me";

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
  /** Back from a linked screen leads to the tab that it is usually reached from. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linked = state?.routes[1];
    if (!linked || linked.name === "SignIn" || linked.name === "ProfileSetup") return state;
    return { ...state, routes: [{ name: "Home", state: { routes: [{ name: tabBehind(linked.name) }] } }, linked] };
  },
};
