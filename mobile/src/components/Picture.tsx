import { thumbnailOf } from "@hub/contract/media";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { absoluteUrl } from "../api/client";
import { colors } from "../theme/colors";
import { radius } from "../theme/metrics";
import { AppText } from "./AppText";

interface Props {
  url: string | null | undefined;
  /** Its initials stand in where there is no picture. */
  name: string;
  /** The side of a square. Without it, the picture fills the width. */
  size?: number;
  round?: boolean;
  /** The whole image, uncropped and named for screen readers. Otherwise a decorative thumbnail. */
  full?: boolean;
  aspectRatio?: number;
}

const initialsOf = (name: string) => (name.match(/(?<=^|\s)\p{L}/gu) ?? []).slice(0, 2).join("").toUpperCase();

export function Picture({ url, name, size, round, full, aspectRatio = 1 }: Props) {
  return (
    <View
      aria-hidden={!full}
      style={[
        styles.frame,
        size ? { width: size, height: size } : { width: "100%", aspectRatio },
        round && styles.round,
      ]}
    >
      {url ? (
        <Image
          source={{ uri: absoluteUrl(full ? url : url.startsWith("/") ? thumbnailOf(url) : url) }}
          accessibilityLabel={name}
          contentFit={full ? "contain" : "cover"}
          // A signed URL is private, and must not be left on the disk.
          cachePolicy={url.includes("signature=") ? "memory" : "memory-disk"}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText role="none" variant={size ? "heading" : "title"} color="action" allowFontScaling={false}>
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  round: { borderRadius: radius.pill },
});
