import type { RemoteImageProps } from "./remote-image-props";

/** Fills its parent. The browser's own element is far lighter in a long list than expo-image's. */
export function RemoteImage({ uri, label, fit }: RemoteImageProps) {
  return (
    <img
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      // Transparent, so that a picture that cannot be fetched leaves no clipped words behind.
      style={{ position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: fit, color: "transparent" }}
    />
  );
}

/** The service worker's cache. A page served over plain HTTP has none. */
export const forgetImages = async () => isSecureContext && caches.delete("pictures");
