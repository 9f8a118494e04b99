import type { LocalFile } from "./local-file";

export async function appendFile(form: FormData, file: LocalFile): Promise<void> {
  // React Native's FormData streams the file that such a descriptor names; its type says only Blob.
  form.append("file", file as unknown as Blob);
}
