import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { lazy, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import BookOpenIcon from "react-native-heroicons/outline/BookOpenIcon";
import BuildingStorefrontIcon from "react-native-heroicons/outline/BuildingStorefrontIcon";
import MapPinIcon from "react-native-heroicons/outline/MapPinIcon";
import NewspaperIcon from "react-native-heroicons/outline/NewspaperIcon";
import UserCircleIcon from "react-native-heroicons/outline/UserCircleIcon";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Loading } from "../components/QueryState";
import { colors } from "../theme/colors";
import type { TabParams } from "./types";

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: "Feed", Icon: NewspaperIcon, screen: lazy(() => import("../screens/Feed/FeedScreen")) },
  { name: "Market", Icon: BuildingStorefrontIcon, screen: lazy(() => import("../screens/Market/MarketScreen")) },
  { name: "Directory", Icon: MapPinIcon, screen: lazy(() => import("../screens/Directory/DirectoryScreen")) },
  { name: "Dharma", Icon: BookOpenIcon, screen: lazy(() => import("../screens/Dharma/DharmaScreen")) },
  { name: "Me", Icon: UserCircleIcon, screen: lazy(() => import("../screens/Me/MeScreen")) },
] as const;

export default function HomeTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <Suspense fallback={<Loading />}>{children}</Suspense>}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, Icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => <Icon color={color} size={26} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 18, fontWeight: "700" } });
