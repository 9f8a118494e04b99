import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  createContext,
  use,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import ChevronLeftIcon from "react-native-heroicons/outline/ChevronLeftIcon";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommunity } from "../api/members.api";
import { useGoBack } from "../navigation/hooks";
import { colors } from "../theme/colors";
import { space } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";

/** Counts the parts of a screen that show saved data, so that it has one banner. */
export const SavedDataCount = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface Props extends PropsWithChildren {
  title: string;
  /** A first screen, with a large title and no way back. Tabs are such by themselves. */
  first?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as `PagedList`. */
  list?: boolean;
}

export function Screen({ title, first, action, footer, list, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const isDemo = useCommunity().data?.mode === "local";
  const [savedParts, setSavedParts] = useState(0);
  const isFirst = first || inTabs;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }]}>
        <Row gap="xs" style={[styles.header, !isFirst && styles.headerWithBack]}>
          {!isFirst && <IconButton icon={ChevronLeftIcon} color="text" label={t("common.back")} onPress={goBack} />}
          <Column grow gap="none">
            {isFirst && isDemo && (
              <AppText variant="small" color="quiet">
                {t("common.localDemo")}
              </AppText>
            )}
            <AppText variant={isFirst ? "title" : "heading"} numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          {action}
        </Row>
        {savedParts > 0 && (
          <View role="status" style={styles.banner}>
            <AppText variant="label" color="waiting" centered>
              {t("common.savedData")}
            </AppText>
          </View>
        )}
        <SavedDataCount value={setSavedParts}>
          {list ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </SavedDataCount>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  headerWithBack: { paddingLeft: space.xs },
  banner: { padding: space.xs, marginBottom: space.sm, backgroundColor: colors.waitingTint },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
