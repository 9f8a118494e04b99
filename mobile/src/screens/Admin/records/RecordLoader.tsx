import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useRead } from "../../../api/hooks";
import { QueryScreen } from "../../../components/QueryScreen";
import { useParams } from "../../../navigation/hooks";
import type { EditorScreen, RecordEndpoints } from "./record-endpoints";

export interface EditorProps<Saved> {
  title: string;
  /** Undefined for a new one. */
  record?: Saved;
}

interface Props<Saved> {
  endpoints: RecordEndpoints & { read: { reply: z.ZodType<Saved> } };
  words: "sthanaks" | "vihaar" | "dharma" | "quotes";
  Editor: ComponentType<EditorProps<Saved>>;
}

/** Gives the editor the record that the screen's `id` names, as the server had it on opening. */
export function RecordLoader<Saved>({ endpoints, words, Editor }: Props<Saved>) {
  const { t } = useTranslation();
  const id = useParams<EditorScreen>()?.id;
  const { read }: RecordEndpoints = endpoints;
  const [opened, setOpened] = useState<Saved>();
  const query = useRead(read, { params: { id: id ?? "" } }, { enabled: !!id && !opened });
  if (!opened && query.isSuccess && !query.isFetching) setOpened(query.data as Saved);

  const title = t(`directory.${words}.${id ? "edit" : "add"}`);
  if (!id || opened) return <Editor title={title} record={opened} />;
  return (
    <QueryScreen title={title} query={{ ...query, data: undefined }}>
      {() => null}
    </QueryScreen>
  );
}
