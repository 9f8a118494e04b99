import { authEndpoints } from "@hub/contract/auth";
import { PATH_PARAM, type Endpoint, type ParamsOf, type ReplyOf } from "@hub/contract/endpoint";
import type { ErrorReply } from "@hub/contract/errors";
import { systemEndpoints } from "@hub/contract/system";
import { create, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { appendFile } from "../device/form-file";
import type { LocalFile } from "../device/local-file";
import { SERVER_URL } from "../device/server-url";
import { watchRequest } from "../store/connection.store";
import { currentSession, forgetSession, saveSession, storedSession } from "../store/session.store";
import { RequestFailure } from "./failure";

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;
/** A little within the life of an access token. */
const RENEW_AFTER_MS = 13 * 60_000;

export const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, validateStatus: null });

/** The server's media URLs are relative to it. */
export const absoluteUrl = (url: string) => (url.startsWith("/") ? SERVER_URL + url : url);

export type Input<E extends Endpoint> = (keyof ParamsOf<E> extends never
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodType } ? { query?: z.input<E["query"]> } : { query?: undefined }) &
  (E extends { body: z.ZodType } ? { body: z.input<E["body"]> } : { body?: undefined }) &
  (E extends { maxFileBytes: number } ? { file: LocalFile } : { file?: undefined });

export type Output<E extends Endpoint> = E extends { download: string } ? ArrayBuffer : ReplyOf<E>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: LocalFile;
}

interface CallOptions {
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
}

export const pathOf = ({ path }: Endpoint, { params }: AnyInput) =>
  path.replace(PATH_PARAM, (_, name: string) => encodeURIComponent(params?.[name] ?? ""));

async function multipart(file: LocalFile, fields: unknown): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, String(value));
  await appendFile(form, file);
  return form;
}

async function send(request: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
  const ended = watchRequest({ brief: !request.timeout });
  const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
  const response = await http.request<unknown>({ ...request, headers }).catch(() => undefined);
  // A proxy answers 502 to 504 for a server that is down.
  ended({ answered: response !== undefined && response.status < 502 });
  if (!response) throw new RequestFailure();
  if (response.status < 300) return response.data;

  const isJson = String(response.headers["content-type"]).includes("json");
  const body: unknown =
    isJson && request.responseType ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)) : response.data;
  throw new RequestFailure(response.status, isJson ? (body as ErrorReply) : undefined);
}

const isUnauthorized = (error: unknown) => error instanceof RequestFailure && error.status === 401;

let renewal: Promise<void> | undefined;

async function renewTokens(): Promise<void> {
  const session = await storedSession();
  if (!session) return forgetSession();
  try {
    const tokens = await call(authEndpoints.refresh, { body: { refreshToken: session.refreshToken } });
    if (currentSession()) await saveSession({ ...session, ...tokens });
  } catch (error) {
    if (isUnauthorized(error)) await forgetSession();
    throw error;
  }
}

/** Requests that fail together share one refresh. Only a 401 on it ends the session. */
export async function replaceAccessToken(expired: string | undefined): Promise<void> {
  if (currentSession()?.accessToken === expired) await (renewal ??= renewTokens().finally(() => (renewal = undefined)));
}

/** Renews ahead of a 401, which would cost each request two more round trips. */
export async function renewIfDue(): Promise<void> {
  const { accessToken, receivedAt = Infinity } = currentSession() ?? {};
  if (Date.now() - receivedAt > RENEW_AFTER_MS) await replaceAccessToken(accessToken);
}

async function sendSignedIn(request: AxiosRequestConfig): Promise<unknown> {
  await renewIfDue();
  const accessToken = currentSession()?.accessToken;
  try {
    return await send(request, accessToken);
  } catch (error) {
    if (!accessToken || !isUnauthorized(error)) throw error;
    await replaceAccessToken(accessToken);
    return send(request, currentSession()?.accessToken);
  }
}

export async function call<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { idempotencyKey, onProgress }: CallOptions = {},
): Promise<Output<E>> {
  const { query, body, file } = input as AnyInput;
  const request: AxiosRequestConfig = {
    method: endpoint.method,
    url: pathOf(endpoint, input),
    params: query,
    data: file ? await multipart(file, body) : body,
    headers: { "Idempotency-Key": idempotencyKey, ...(file && { "Content-Type": "multipart/form-data" }) },
    ...(file && { timeout: FILE_TIMEOUT_MS, onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0) }),
    ...(endpoint.download && { timeout: FILE_TIMEOUT_MS, responseType: "arraybuffer" }),
  };
  return (await (endpoint.access === "open" ? send(request) : sendSignedIn(request))) as Output<E>;
}

/** Like any request, this also updates what the app knows of the connection. */
export const probeServer = () =>
  call(systemEndpoints.health, {}).then(
    () => true,
    () => false,
  );
