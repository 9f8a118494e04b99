import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { isRefusal, replyOf } from "../api/failure";
import { useConnected, useConnection } from "../store/connection.store";
import { colors } from "../theme/colors";
import { space } from "../theme/metrics";
import { AppText } from "./AppText";
import { ErrorNotice, Notice } from "./Notice";
import { SavedDataCount } from "./Screen";

export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" color={colors.action} aria-label={t("common.loading")} style={styles.state} />;
}

/** Says what to do next. Children are its actions. */
export function Empty({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View style={styles.state}>
      <AppText color="quiet" centered>
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** What to draw in place of a query's data, or null if the data can be shown. Refetches on coming back to the screen. */
export function useQueryFallback({ data, error, isFetching, refetch }: Query<unknown>): ReactNode {
  const { t } = useTranslation();
  const countSaved = use(SavedDataCount);
  const connected = useConnected();
  const slow = useConnection(({ slowRequests }) => slowRequests > 0);
  // What the server now refuses must not go on showing from the cache.
  const showable = data !== undefined && !isRefusal(error);
  const saved = showable && (!connected || error !== null || (slow && isFetching));

  useEffect(() => {
    if (!saved) return;
    countSaved?.((count) => count + 1);
    return () => countSaved?.((count) => count - 1);
  }, [saved, countSaved]);

  const left = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (left.current) void refetch();
      return () => void (left.current = true);
    }, [refetch]),
  );

  if (showable) return null;
  // A read has nothing to correct: its link was cut off or mistyped.
  if (replyOf(error)?.error === "VALIDATION_FAILED") return <Notice tone="danger" text={t("errors.NOT_FOUND")} />;
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Loading />;
}

/** Draws loading, error with retry and the saved-data banner around one query. */
export function QueryState<Data>({ query, children }: { query: Query<Data>; children: (data: Data) => ReactNode }) {
  return useQueryFallback(query) ?? children(query.data as Data);
}

const styles = StyleSheet.create({ state: { gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.lg } });
