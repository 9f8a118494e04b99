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
import { PINNED_TEXT_GROWTH, useTextGrowth } from "../theme/typography";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { ConnectionBanner } from "./ConnectionBanner";
import { Column, Row } from "./Layout";
import { Scroller } from "./Scroller";

/** An action that would leave the title less room moves below it. */
const NARROWEST_TITLE = 90;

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
  const growth = useTextGrowth();
  const isFirst = first || inTabs;
  const bottom = inTabs ? 0 : insets.bottom;

  return (
    // The keyboard covers the home bar, whose room is then not needed.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottom }]}>
        <Row wrap gap="xs" style={[styles.header, !isFirst && styles.headerWithBack]}>
          {!isFirst && <IconButton icon={ChevronLeftIcon} color="text" label={t("common.back")} onPress={goBack} />}
          <Column gap="none" style={[styles.title, { flexBasis: NARROWEST_TITLE * growth }]}>
            {isFirst && isDemo && (
              <AppText variant="small" color="quiet" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
                {t("common.localDemo")}
              </AppText>
            )}
            <AppText
              variant={isFirst ? "title" : "heading"}
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={isFirst ? undefined : PINNED_TEXT_GROWTH}
            >
              {title}
            </AppText>
          </Column>
          {action}
        </Row>
        <ConnectionBanner showsSavedData={savedParts > 0} />
        <SavedDataCount value={setSavedParts}>
          {list ? <View style={styles.fill}>{children}</View> : <Scroller style={styles.content}>{children}</Scroller>}
        </SavedDataCount>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.actions}>
              {footer}
            </ScrollView>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { justifyContent: "flex-end", paddingHorizontal: space.lg, paddingVertical: space.sm },
  headerWithBack: { paddingLeft: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    maxHeight: "55%",
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
