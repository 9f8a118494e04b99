import { getDocumentAsync } from "expo-document-picker";
import type { LocalFile } from "./local-file";

/** Null if the member picks nothing. */
export async function pickDocument(types: string[]): Promise<(LocalFile & { size?: number }) | null> {
  const [asset] = (await getDocumentAsync({ type: types })).assets ?? [];
  return asset
    ? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? "application/octet-stream", size: asset.size }
    : null;
}
