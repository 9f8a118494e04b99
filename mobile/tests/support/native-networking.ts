import Multipart from "form-data";
import { EventEmitter, once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import convertRequestBody from "react-native/Libraries/Network/convertRequestBody";

const events = new EventEmitter().setMaxListeners(0);
const emit = (name, ...values) => events.emit(name, values);
let lastId = 0;

/** A part with a `uri` is read from the disk. */
function encode({ string, formData } = {}) {
  if (!formData) return { body: string };
  const form = new Multipart();
  for (const { fieldName, string: text, uri, name, type } of formData)
    if (uri) form.append(fieldName, readFileSync(uri.replace("file://", "")), { filename: name, contentType: type });
    else form.append(fieldName, text);
  return { body: form.getBuffer(), bodyHeaders: form.getHeaders() };
}

async function exchange(id, url, { headers, ...options }, data, responseType) {
  const { body, bodyHeaders } = encode(convertRequestBody(data) ?? undefined);
  const [response] = await once(
    request(url, { ...options, headers: { ...headers, ...bodyHeaders } }).end(body),
    "response",
  );
  emit("didReceiveNetworkResponse", id, response.statusCode, response.headers, url);
  emit("didReceiveNetworkData", id, (await buffer(response)).toString(responseType === "base64" ? "base64" : "utf8"));
}

export const nativeNetworking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _trackingName, url, headers, data, responseType, _incremental, timeout, onCreated) {
    const id = ++lastId;
    onCreated(id);
    const stop = new AbortController();
    const timer = timeout && setTimeout(() => stop.abort(), timeout);
    exchange(id, url, { method, headers, signal: stop.signal }, data, responseType)
      .then(
        () => emit("didCompleteNetworkResponse", id, null, false),
        (error) => emit("didCompleteNetworkResponse", id, error.message, stop.signal.aborted),
      )
      .finally(() => clearTimeout(timer));
  },
  abortRequest: jest.fn(),
};
