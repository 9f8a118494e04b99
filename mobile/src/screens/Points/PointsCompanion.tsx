import { t } from "i18next";
import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useMe } from "../../api/members.api";
import { claimDailyOpen, useUnusedCodes } from "../../api/points.api";
import { refresh } from "../../api/query-client";
import { counted } from "../../format/points";
import { useConnected } from "../../store/connection.store";
import { showToast } from "../../store/toast.store";

/** Claims the daily point, announces every rise of the balance, and keeps unused codes saved for offline. */
export function PointsCompanion() {
  const balance = useMe().data?.points;
  const seenBalance = useRef(balance);
  // The claim waits for the balance, or its point would not show as a rise.
  const ready = useConnected() && balance !== undefined;
  useUnusedCodes();

  useEffect(() => {
    if (!ready) return;
    void claimDailyOpen();
    const watch = AppState.addEventListener("change", (state) => void (state === "active" && claimDailyOpen()));
    return () => watch.remove();
  }, [ready]);

  useEffect(() => {
    const points = (balance ?? 0) - (seenBalance.current ?? Infinity);
    seenBalance.current = balance;
    if (points <= 0) return;
    showToast(t("points.gained", counted(points)));
    void refresh("/me/points", "/benefits");
  }, [balance]);

  return null;
}
