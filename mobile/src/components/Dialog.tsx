import { reasonBody } from "@hub/contract/fields";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useQuestion } from "../store/dialog.store";
import { colors } from "../theme/colors";
import { COLUMN_WIDTH, radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Scroller } from "./Scroller";
import { TextField } from "./TextField";

interface Props extends PropsWithChildren {
  title: string;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * Shown for as long as it is mounted. A tap beside it does not close it, so give it a button that does.
 * For a yes or no, call `confirm`; for a reason, `askReason`. iOS shows one at a time: close this one first.
 */
export function Dialog({ title, footer, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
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
          style={[styles.sheet, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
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

function QuestionDialog({ question }: { question: NonNullable<ReturnType<typeof useQuestion.getState>["question"]> }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState("");
  const [problem, setProblem] = useState<string>();
  const cancel = () => question.answer(null);

  function submit() {
    const issue = question.fieldLabel && reasonBody.safeParse({ reason }).error?.issues[0];
    if (issue) setProblem(issue.message);
    else question.answer(reason);
  }

  const buttons = (
    <>
      <Button kind={question.destructive ? "danger" : "primary"} label={question.confirmLabel} onPress={submit} />
      <Button kind="plain" label={question.cancelLabel ?? t("common.cancel")} onPress={cancel} />
    </>
  );
  return (
    <Dialog title={question.title} footer={buttons} onClose={cancel}>
      {question.message && <AppText>{question.message}</AppText>}
      {question.fieldLabel && (
        <TextField
          label={question.fieldLabel}
          value={reason}
          onChange={setReason}
          problem={problem}
          multiline
          autoFocus
        />
      )}
    </Dialog>
  );
}

export function DialogHost() {
  const question = useQuestion((state) => state.question);
  return question && <QuestionDialog key={question.title} question={question} />;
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
  content: { gap: space.md, padding: space.lg },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
