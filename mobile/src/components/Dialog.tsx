import type { PropsWithChildren, ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../theme/colors";
import { COLUMN_WIDTH, radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Scroller } from "./Scroller";
import { useSecondTapPassed } from "./double-tap";

interface Props extends PropsWithChildren {
  title: string;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Changes when a button comes to mean something else, so that one double tap does not take both steps. */
  step?: string;
  onClose: () => void;
}

/**
 * Shown for as long as it is mounted. A tap beside it does not close it, so give it a button that does.
 * It ignores the second tap of the double tap that opened it.
 * For a yes or no, call `confirm`; for a reason, `askReason`. iOS shows one at a time: close this one first.
 */
export function Dialog({ title, footer, step, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const takesTaps = useSecondTapPassed(step ?? title);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !takesTaps && styles.untouchable,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
          ]}
        >
          <Scroller style={styles.content}>
            <AppText variant="heading">{title}</AppText>
            {children}
          </Scroller>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH - 2 * space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  untouchable: { pointerEvents: "none" },
  content: { gap: space.md, padding: space.lg },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
