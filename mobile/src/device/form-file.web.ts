import type { LocalFile } from "./local-file";

export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  form.append("file", await (await fetch(uri)).blob(), name);
}
