import { mediaEndpoints, type MediaPurpose } from "@hub/contract/media";
import type { LocalFile } from "../device/local-file";
import { call } from "./client";

export async function uploadFile(
  file: LocalFile,
  purpose: MediaPurpose,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  return (await call(mediaEndpoints.upload, { file, body: { purpose } }, { onProgress })).url;
}
