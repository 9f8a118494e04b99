import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import type { RemoteImageProps } from "./remote-image-props";

/** Fills its parent. */
export function RemoteImage({ uri, label, fit }: RemoteImageProps) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={fit}
      // A signed URL is private, and must not be left on the disk.
      cachePolicy={uri.includes("signature=") ? "memory" : "memory-disk"}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const forgetImages = () => Image.clearDiskCache();
