import { postEndpoints } from "@hub/contract/feed";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { lazy, useEffect, useState } from "react";
import { prefetchPages } from "../api/hooks";
import { useCommunity } from "../api/members.api";
import { startCrashReports } from "../crash/reports";
import { keepUpToDate } from "../device/releases";
import { startTranslations } from "../i18n";
import { useConnectionWatch } from "../live/use-connection-watch";
import { useLiveUpdates } from "../live/use-live-updates";
import { currentSession, restoreSession, useSession } from "../store/session.store";
import { navigationTheme } from "../theme/navigation";
import { COMPANIONS, SCREENS } from "./areas";
import { linking } from "./linking";
import { navigationRef } from "./navigation-ref";
import { whileScreenLoads } from "./screen-loader";
import type { AppParams } from "./types";

const Stack = createNativeStackNavigator<AppParams>();

const loadSignIn = () => import("../screens/Auth/SignInScreen");
const loadHome = async () => (await Promise.all([import("./HomeTabs"), import("../screens/Feed/FeedScreen")]))[0];

const SignInScreen = lazy(loadSignIn);
const HomeTabs = lazy(loadHome);
const ProfileSetupScreen = lazy(() => import("../screens/Auth/ProfileSetupScreen"));

/** The first screen's code and data come alongside the language. A failure shows when the screen is drawn. */
async function prepareFirstScreen(): Promise<void> {
  await restoreSession();
  if (currentSession()?.hasProfile) prefetchPages(postEndpoints.list, {}, { saved: true });
  // The worker downloads all the other screens, which must not slow the first.
  void Promise.allSettled([currentSession() ? loadHome() : loadSignIn()]).then(keepUpToDate);
}

function MemberServices() {
  useLiveUpdates();
  return COMPANIONS.map((Companion, index) => <Companion key={index} />);
}

export default function AppNavigator() {
  const [ready, setReady] = useState(false);
  const stage = useSession(({ session }) => (!session ? "signedOut" : session.hasProfile ? "member" : "newcomer"));
  const { name: communityName, crashReportDsn } = useCommunity().data ?? {};
  useEffect(() => void (crashReportDsn && startCrashReports(crashReportDsn)), [crashReportDsn]);
  useConnectionWatch();
  useEffect(() => void Promise.allSettled([prepareFirstScreen(), startTranslations()]).then(() => setReady(true)), []);

  if (!ready) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: !!communityName, formatter: () => communityName ?? "" }}
    >
      {stage === "member" && <MemberServices />}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={whileScreenLoads}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {stage === "signedOut" && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === "newcomer" && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {stage === "member" && <Stack.Screen name="Home" component={HomeTabs} />}
        <Stack.Group navigationKey={stage}>
          {SCREENS.filter(([, { open }]) => open || stage === "member").map(([name, { screen }]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
