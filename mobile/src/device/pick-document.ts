import { getDocumentAsync } from "expo-document-picker";
import { t } from "i18next";
import { showToast } from "../store/toast.store";
import type { LocalFile } from "./local-file";

/** Null if the member picks nothing, or a file that cannot be fetched, such as one in a cloud drive while offline. */
export async function pickDocument(types: string[]): Promise<(LocalFile & { size?: number }) | null> {
  const result = await getDocumentAsync({ type: types }).catch(() => showToast(t("common.unexpected")));
  const asset = result?.assets?.[0];
  return asset
    ? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? "application/octet-stream", size: asset.size }
    : null;
}
