import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "../../store/toast.store";

export const copyText = async (text: string) =>
  showToast(t((await setStringAsync(text)) ? "stores.copied" : "common.unexpected"));
