import type { NavigationProp, NavigatorScreenParams } from "@react-navigation/native";
import type { AreaParams } from "./areas";

export type TabParams = { Feed: undefined; Market: undefined; Directory: undefined; Dharma: undefined; Me: undefined };

export type AppParams = AreaParams & {
  SignIn: undefined;
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
};

export type Navigate = NavigationProp<AppParams>["navigate"];
