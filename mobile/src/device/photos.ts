import { MAX_IMAGE_SIDE, MAX_UPLOAD_BYTES } from "@hub/contract/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalFile } from "./local-file";

export type PhotoSource = "camera" | "gallery";

export interface PickedPhotos {
  photos: LocalFile[];
  trouble?: "denied" | "tooLarge" | "tooMany" | "unreadable";
}

async function compress({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_SIDE)
    edit.resize(width > height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE });
  const image = await edit.renderAsync();
  // A browser's blob: URL dies with the page, and a draft must outlive it.
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: Platform.OS === "web" });
  // The bitmaps would otherwise stay in memory until JavaScript next collects garbage.
  edit.release();
  image.release();
  return {
    uri: saved.base64 ? `data:image/jpeg;base64,${saved.base64}` : saved.uri,
    name: "photo.jpg",
    type: "image/jpeg",
  };
}

/** The system's gallery picker needs no permission. Null means that access was refused. */
async function launch(source: PhotoSource, limit: number): Promise<ImagePickerAsset[] | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return null;
  const result = await (source === "camera"
    ? launchCameraAsync({ mediaTypes: "images" })
    : launchImageLibraryAsync({ mediaTypes: "images", allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return result.assets ?? [];
}

export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhotos> {
  try {
    const assets = await launch(source, limit);
    if (!assets) return { photos: [], trouble: "denied" };
    const small = assets.filter(({ fileSize = 0 }) => fileSize <= MAX_UPLOAD_BYTES);
    const photos: LocalFile[] = [];
    // One at a time: a cheap phone cannot hold several decoded photos.
    for (const asset of small.slice(0, limit)) photos.push(await compress(asset));
    return {
      photos,
      trouble: small.length < assets.length ? "tooLarge" : small.length > limit ? "tooMany" : undefined,
    };
  } catch (error) {
    return { photos: [], trouble: /permission/i.test(String(error)) ? "denied" : "unreadable" };
  }
}
