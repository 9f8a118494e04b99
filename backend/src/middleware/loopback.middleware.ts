import type { IncomingHttpHeaders } from "node:http";
import type { RequestHandler } from "express";
import { ApiError } from "../api-error";
import { isLoopback } from "../config/loopback";
import { fixedCodeOf, type Settings } from "../config/settings";

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

const namesLoopback = (url: string) => isLoopback(URL.parse(url)?.hostname ?? "");

/** While the fixed code is on, a tunnel, a proxy or another site must not reach the server. */
export const mayReachServer = (settings: Settings, headers: IncomingHttpHeaders) =>
  !fixedCodeOf(settings) ||
  (namesLoopback(`http://${headers.host}`) &&
    (headers.origin === undefined || namesLoopback(headers.origin)) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)));

export const guardFixedCode =
  (settings: Settings): RequestHandler =>
  (request, _response, next) =>
    next(mayReachServer(settings, request.headers) ? undefined : new ApiError("LOCAL_ONLY"));
