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

const rawBodies = new WeakMap<object, Buffer>();
const parseJson = promisify(
  express.json({ limit: "100kb", type: () => true, verify: (request, _, bytes) => rawBodies.set(request, bytes) }),
);

const readJson: BodyReader = async (request, response) => {
  await parseJson(request, response);
  return { body: request.body ?? {}, rawBody: rawBodies.get(request) };
};

function multipartReader(fileSize: number): BodyReader {
  // Busboy refuses a file that reaches its limit, and a file of exactly the stated size is allowed.
  const limits = { fileSize: fileSize + 1, files: 1, fields: 10, fieldSize: 100_000 };
  const parse = promisify(multer({ limits, defParamCharset: "utf8" }).single("file"));
  const tooLarge = () => new ApiError("TOO_LARGE", { limit: `${fileSize / 1024 / 1024} MB` });
  return async (request, response) => {
    await parse(request, response).catch((error: unknown) => {
      throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
        ? tooLarge()
        : invalidFields({ file: problem("invalid") });
    });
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
