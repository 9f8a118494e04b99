import { promisify } from "node:util";
import type { Endpoint } from "@hub/contract/endpoint";
import { problem } from "@hub/contract/problems";
import express, { type Request, type Response } from "express";
import multer, { MulterError } from "multer";
import { ApiError, invalidFields } from "../api-error";

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

interface ReadBody {
  body: unknown;
  /** The bytes as sent, for checking a signature. */
  rawBody?: Buffer;
  file?: UploadedFile;
}

type BodyReader = (request: Request, response: Response) => Promise<ReadBody>;

const MAX_JSON_BYTES = 100 * 1024;
/** Room for a form's fields and boundaries. */
const FORM_OVERHEAD_BYTES = 1024 * 1024;

/** Both parsers wait for the end of a body that they refuse. This fails as soon as too much has come. */
const overflowOf = (request: Request, maxBytes: number, refusal: () => ApiError) =>
  new Promise<never>((_, reject) => {
    let received = 0;
    request.on("data", function count(chunk: Buffer) {
      received += chunk.length;
      if (received <= maxBytes) return;
      request.off("data", count);
      reject(refusal());
    });
  });

const rawBodies = new WeakMap<object, Buffer>();
const parseJson = promisify(
  express.json({
    limit: MAX_JSON_BYTES,
    type: () => true,
    verify: (request, _, bytes) => rawBodies.set(request, bytes),
  }),
);

const readJson: BodyReader = async (request, response) => {
  const tooLarge = () => new ApiError("TOO_LARGE", { limit: "100 kB" });
  await Promise.race([parseJson(request, response), overflowOf(request, MAX_JSON_BYTES, tooLarge)]);
  return { body: request.body ?? {}, rawBody: rawBodies.get(request) };
};

function multipartReader(fileSize: number): BodyReader {
  // Busboy refuses a file that reaches its limit, and a file of exactly the stated size is allowed.
  const limits = { fileSize: fileSize + 1, files: 1, fields: 10, fieldSize: 100_000 };
  const parse = promisify(multer({ limits, defParamCharset: "utf8" }).single("file"));
  const tooLarge = () => new ApiError("TOO_LARGE", { limit: `${fileSize / 1024 / 1024} MB` });
  return async (request, response) => {
    const parsed = parse(request, response).catch((error: unknown) => {
      throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
        ? tooLarge()
        : invalidFields({ file: problem("invalid") });
    });
    await Promise.race([parsed, overflowOf(request, fileSize + FORM_OVERHEAD_BYTES, tooLarge)]);
    if (!request.file) throw invalidFields({ file: problem("required") });
    if (request.file.size > fileSize) throw tooLarge();
    return { body: { ...request.body }, file: { name: request.file.originalname, bytes: request.file.buffer } };
  };
}

/** Runs after the caller is known, so a stranger's body is never read. */
export function bodyReaderFor({ body, maxFileBytes }: Endpoint): BodyReader | undefined {
  if (maxFileBytes) return multipartReader(maxFileBytes);
  return body && readJson;
}
