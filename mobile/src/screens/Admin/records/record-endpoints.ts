import type { editedRecordEndpoints } from "@hub/contract/edited-records";
import type { z } from "zod";

type RecordPath = "/sthanaks" | "/vihaar" | "/content" | "/quotes";

/** Any edited record's routes, with its bodies and reply left open. */
export type RecordEndpoints = ReturnType<typeof editedRecordEndpoints<RecordPath, z.ZodType, z.ZodType, z.ZodType>> & {
  list: { path: RecordPath };
};

export type EditorScreen = "EditSthanak" | "EditVihaar" | "EditContent" | "EditQuote";
