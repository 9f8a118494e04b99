import { PATH_PARAM, paramsSchemaOf, type Endpoint } from "@hub/contract/endpoint";
import { ERRORS } from "@hub/contract/errors";
import { z } from "zod";
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from "zod-openapi";
import manifest from "../../../package.json" with { type: "json" };

const errorReply = z
  .object({
    error: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "Error" });
const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const binary = z.string().meta({ format: "binary" });

function requestBodyOf({ body, maxFileBytes }: Endpoint) {
  if (!maxFileBytes) return body && { content: json(body) };
  const fields = body instanceof z.ZodObject ? body.shape : {};
  return { content: { "multipart/form-data": { schema: z.object({ file: binary, ...fields }) } } };
}

function successOf({ reply, download }: Endpoint): ZodOpenApiOperationObject["responses"] {
  if (download) return { 200: { description: "Success", content: { [download]: { schema: binary } } } };
  return reply ? { 200: { description: "Success", content: json(reply) } } : { 204: { description: "Done" } };
}

export function describeApi(endpoints: Endpoint[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(PATH_PARAM, "{$1}")] ??= {})[endpoint.method] = {
      summary: endpoint.summary,
      "x-access": endpoint.access,
      security: endpoint.access === "open" ? [] : [{ bearer: [] }],
      requestParams: { path: paramsSchemaOf(endpoint), ...(endpoint.query && { query: endpoint.query }) },
      requestBody: requestBodyOf(endpoint),
      responses: { ...successOf(endpoint), default: { description: "Error", content: json(errorReply) } },
    };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Community Hub API", version: manifest.version },
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
