import { waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import sharp from "sharp";

/** What a picker returns for a file with these contents. */
export function pickedFile(contents, facts) {
  const path = `${process.env.PHONE_FILES}/${randomUUID()}`;
  writeFileSync(path, contents);
  return { canceled: false, assets: [{ uri: `file://${path}`, ...facts }] };
}

export async function pickedPhoto(width, height) {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  return pickedFile(jpeg, { width, height, fileSize: jpeg.length });
}

/** The next file that reaches the share sheet. */
export async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  const file = new File(uri);
  return { name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) };
}
