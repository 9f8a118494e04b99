import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AppParams } from "./types";

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AppParams>>();

export const useParams = <Name extends keyof AppParams>() =>
  useRoute<RouteProp<AppParams, Name>>().params as AppParams[Name];

/** A screen opened by a link may have nothing behind it, and then back leads to the start. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] ?? "Home" }] });
}
