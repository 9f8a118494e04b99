import {
  Component,
  startTransition,
  Suspense,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { probeServer } from "../api/client";
import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { Loading } from "../components/QueryState";
import { Screen } from "../components/Screen";
import { isMissingCode, reloadForMissingCode } from "../device/releases";
import { useConnected } from "../store/connection.store";

/** Only once the server answers, or the browser's error page would take the app's place. */
const reloadIfReachable = (asked: boolean) =>
  void probeServer().then((reachable) => reachable && reloadForMissingCode({ asked }));

function MissingScreen() {
  const { t } = useTranslation();
  const connected = useConnected();
  useEffect(() => void (connected && reloadIfReachable(false)), [connected]);
  return (
    <Screen title={t("crash.title")}>
      <Notice tone="danger" text={t(connected ? "common.unexpected" : "common.unreachable")}>
        <Button kind="secondary" label={t("common.retry")} onPress={() => reloadIfReachable(true)} />
      </Notice>
    </Screen>
  );
}

/** Any other error goes on to the crash screen. */
class MissingCodeBoundary extends Component<PropsWithChildren> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  render() {
    if (!("error" in this.state)) return this.props.children;
    if (isMissingCode(this.state.error)) return <MissingScreen />;
    throw this.state.error;
  }
}

const shownBefore = new Set<string>();

/** React holds a Suspense fallback for at least 300 ms. A transition shows as soon as its code is there. */
function WhenLoaded({ name, children }: PropsWithChildren<{ name: string }>) {
  const [loaded, setLoaded] = useState(shownBefore.has(name));
  useEffect(() => {
    if (loaded) shownBefore.add(name);
    else startTransition(() => setLoaded(true));
  }, [loaded, name]);
  return <Suspense fallback={<Loading />}>{loaded ? children : <Loading />}</Suspense>;
}

/** The `screenLayout` of a navigator whose screens are lazy. */
export const whileScreenLoads = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <MissingCodeBoundary>
    <WhenLoaded name={route.name}>{children}</WhenLoaded>
  </MissingCodeBoundary>
);
