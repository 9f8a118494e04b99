import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { Tappable } from "../../components/Tappable";
import { colors } from "../../theme/colors";
import { radius } from "../../theme/metrics";

/** Photos that can be swiped through, or picked by their thumbnails. Only the next one is fetched ahead. */
export function Gallery({ name, urls }: { name: string; urls: string[] }) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);

  const screen = useWindowDimensions();
  // On a wide screen a square would push the price out of view.
  const aspectRatio = screen.width > screen.height ? 3 / 2 : 1;

  if (urls.length <= 1) return urls[0] && <Picture full url={urls[0]} name={name} aspectRatio={aspectRatio} />;
  return (
    <Column gap="sm">
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        style={[styles.strip, { aspectRatio }]}
      >
        {urls.map((url, place) => (
          <View key={url} style={{ width }}>
            <Picture full={place <= shown + 1} url={url} name={name} aspectRatio={aspectRatio} />
          </View>
        ))}
      </ScrollView>
      <Row wrap gap="sm" role="radiogroup" aria-label={t("market.photos")}>
        {urls.map((url, place) => (
          <Tappable
            key={url}
            role="radio"
            aria-checked={place === shown}
            aria-label={t("photos.numbered", { number: place + 1 })}
            onPress={() => strip.current?.scrollTo({ x: place * width })}
            style={[styles.thumb, place === shown && styles.shownThumb]}
          >
            <Picture url={url} name={name} size={48} />
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, width: "100%" },
  thumb: { padding: 2, borderWidth: 2, borderRadius: radius.md, borderColor: "transparent" },
  shownThumb: { borderColor: colors.action },
});
