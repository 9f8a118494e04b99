import { useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";
import { focusedInput } from "../device/focused-input";
import { TOUCH_TARGET } from "../theme/metrics";

/** For a field's error or suggestions. */
const ROOM_BELOW = TOUCH_TARGET;

/** Scrolls its children, and keeps the field being typed in visible when the keyboard or a message takes room. */
export function Scroller({ style, children }: PropsWithChildren<{ style: StyleProp<ViewStyle> }>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  function followFocus({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { height } = layout;
    const shrank = height < view.current.height;
    view.current.height = height;
    if (!shrank || !content.current) return;
    focusedInput()?.measureLayout(content.current, (_x, fieldTop, _width, fieldHeight) => {
      const y = Math.min(fieldTop, fieldTop + fieldHeight + ROOM_BELOW - height);
      // In a field taller than the view, the platform follows the caret.
      if (fieldHeight <= height && y > view.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={followFocus}
      onScroll={({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
