import type { MediaPurpose } from "@hub/contract/media";
import { z } from "zod";
import { create } from "zustand";
import { uploadFile } from "../api/media.api";
import { useSession } from "../store/session.store";

/** The server's URL of an uploaded photo, or the device's URI of one just picked. */
export type Photo = string;

/** A form's photos, before they are uploaded. */
export const photosField = z.array(z.string());

export const useUploads = create<{ progress: Record<Photo, number | undefined> }>(() => ({ progress: {} }));

/** So that a retry sends only what is missing, and repeats the same request. */
const uploaded = new Map<string, string>();
useSession.subscribe(({ session }) => session ?? uploaded.clear());

const setProgress = (photo: Photo, fraction: number) =>
  useUploads.setState(({ progress }) => ({ progress: { ...progress, [photo]: fraction } }));

/** The URLs to submit, in order. A failure throws, and the form keeps its photos. */
export async function uploadPhotos(photos: Photo[], purpose: MediaPurpose): Promise<string[]> {
  const urls: string[] = [];
  try {
    for (const photo of photos) {
      const url =
        (photo.startsWith("/") ? photo : uploaded.get(purpose + photo)) ??
        (await uploadFile({ uri: photo, name: "photo.jpg", type: "image/jpeg" }, purpose, (fraction) =>
          setProgress(photo, fraction),
        ));
      uploaded.set(purpose + photo, url);
      urls.push(url);
    }
  } finally {
    useUploads.setState({ progress: {} });
  }
  return urls;
}

export const uploadOnePhoto = async (photos: Photo[], purpose: MediaPurpose) =>
  (await uploadPhotos(photos, purpose))[0] ?? null;

export const asPhotos = (url: string | null | undefined): Photo[] => (url ? [url] : []);
