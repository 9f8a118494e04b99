import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import XMarkIcon from "react-native-heroicons/outline/XMarkIcon";
import { TOUCH_TARGET } from "../theme/metrics";
import { IconButton } from "./Button";
import { Input } from "./TextField";

const PAUSE_MS = 200;

/** Keeps what is typed to itself, and reports it after a pause. */
export function SearchField({ label, onSearch }: { label: string; onSearch: (text: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const report = useEffectEvent(onSearch);

  useEffect(() => {
    const pause = setTimeout(() => report(text.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return (
    <View>
      <Input
        label={label}
        placeholder={label}
        value={text}
        onChange={setText}
        maxLength={80}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.input}
      />
      {text !== "" && (
        <View style={styles.clear}>
          <IconButton icon={XMarkIcon} color="quiet" label={t("common.clearSearch")} onPress={() => setText("")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: TOUCH_TARGET },
  clear: { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "center" },
});
