import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const VISIBLE_MS = 4000;

interface Toast {
  text: string;
  onPress?: () => void;
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** A brief line that needs no answer. A failure that must not be missed belongs in an `ErrorNotice`. */
export function showToast(text: string, onPress?: () => void): void {
  const toast = { text, onPress };
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter((shown) => shown.text !== text).slice(-1), toast] }));
  AccessibilityInfo.announceForAccessibility(text);
  setTimeout(
    () => useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown !== toast) })),
    VISIBLE_MS,
  );
}
