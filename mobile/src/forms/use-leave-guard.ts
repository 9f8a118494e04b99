import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation, useGoBack } from "../navigation/hooks";
import { confirm } from "../store/dialog.store";

/** Asks before edits are left behind. After saving, leave by the returned function, which goes back by default. */
export function useLeaveGuard(edited: boolean): (go?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const saved = useRef(false);

  usePreventRemove(edited, async ({ data }) => {
    const question = {
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.confirm"),
      cancelLabel: t("leave.stay"),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (go = goBack) => {
    saved.current = true;
    go();
  };
}
