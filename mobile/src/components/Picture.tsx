import { thumbnailOf } from "@hub/contract/media";
import { StyleSheet, View } from "react-native";
import { absoluteUrl } from "../api/client";
import { RemoteImage } from "../device/RemoteImage";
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

/** A bare consonant says little in Devanagari or Gujarati, so such a name gives its whole first syllable. */
const FIRST_SYLLABLE = /^(?=[\u0900-\u0AFF])(?:\p{L}[\u094D\u0ACD])*\p{L}\p{M}*/u;

const initialsOf = (name: string) =>
  FIRST_SYLLABLE.exec(name)?.[0] ?? (name.match(/(?<=^|\s)\p{L}/gu) ?? []).slice(0, 2).join("").toUpperCase();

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
        <RemoteImage
          uri={absoluteUrl(full || !url.startsWith("/") ? url : thumbnailOf(url))}
          label={name}
          fit={full ? "contain" : "cover"}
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
