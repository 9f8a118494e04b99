import type { RefObject } from "react";
import type { View } from "react-native";
import { saveFile } from "./save-file";

/** Draws a view into a PNG, which goes to the share sheet, or to the downloads in a browser. */
export async function shareView(view: RefObject<View | null>, fileName: string): Promise<void> {
  const { captureRef } = await import("react-native-view-shot");
  const png = atob(await captureRef(view, { format: "png", result: "base64" }));
  await saveFile(
    fileName,
    "image/png",
    Uint8Array.from(png, (byte) => byte.charCodeAt(0)),
  );
}
