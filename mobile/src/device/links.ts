import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { showToast } from "../store/toast.store";

/** `canOpenURL` is unreliable, so the link is tried and a failure is told. */
export const openLink = (url: string) => Linking.openURL(url).catch(() => showToast(t("common.noAppForLink")));

/** An iPhone asks before it dials, and reports "Cancel" as a failure. */
export const callPhone = (phone: string) =>
  Platform.OS === "ios" ? Linking.openURL(`tel:${phone}`).catch(() => undefined) : openLink(`tel:${phone}`);

export const openWhatsApp = (phone: string, message: string) =>
  openLink(`https://wa.me/${phone.replace("+", "")}?text=${encodeURIComponent(message)}`);
