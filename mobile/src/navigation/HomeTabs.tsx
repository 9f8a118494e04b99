import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { lazy } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import BookOpenIcon from "react-native-heroicons/outline/BookOpenIcon";
import BuildingStorefrontIcon from "react-native-heroicons/outline/BuildingStorefrontIcon";
import MapPinIcon from "react-native-heroicons/outline/MapPinIcon";
import NewspaperIcon from "react-native-heroicons/outline/NewspaperIcon";
import UserCircleIcon from "react-native-heroicons/outline/UserCircleIcon";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/AppText";
import { colors } from "../theme/colors";
import { typography, useTextGrowth } from "../theme/typography";
import { whileScreenLoads } from "./screen-loader";
import type { TabParams } from "./types";

const ICON_ROW_HEIGHT = 44;
const LABEL_HEIGHT = 20;
const EVEN_TABS_UP_TO = 1.15;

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
  const growth = Math.min(useTextGrowth(), typography.tab.mostGrowth ?? Infinity);
  return (
    <Tabs.Navigator
      screenLayout={whileScreenLoads}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: ({ focused, children }) => (
          <AppText variant="tab" color={focused ? "action" : "quiet"} numberOfLines={1} style={styles.label}>
            {children}
          </AppText>
        ),
        tabBarStyle: { height: ICON_ROW_HEIGHT + LABEL_HEIGHT * growth + bottom },
      }}
    >
      {TABS.map(({ name, Icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`tabs.${name}`),
            // Enlarged labels fit only if the longer ones get more of the width.
            tabBarItemStyle: growth > EVEN_TABS_UP_TO && { flex: t(`tabs.${name}`).length + 5 },
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => <Icon color={color} size={26} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

// A label may use the padding of its tab.
const styles = StyleSheet.create({ label: { flexShrink: 0, maxWidth: "115%" } });
