import { randomUUID } from "node:crypto";
import { fileForm } from "../support/api";
import { BAD_BODIES, BAD_CURSORS, BAD_VALUES, badFiles } from "./input-values";

const TEXT_BY_NAME = [
  [/phone|whatsapp/i, "98765 43210"],
  [/email/i, "someone@example.org"],
  [/^dob$/, "1990-05-17"],
  [/^reference$/, "412345678901"],
  [/^website$/, "https://example.org"],
];
const PURPOSE_BY_NAME = { logoUrl: "logo", photoUrl: "avatar", photoUrls: "matrimonial", proofUrl: "proof" };

const stemOf = (word) =>
  word
    .toLowerCase()
    .replace(/(id|s)$/, "")
    .slice(-4);

/** Makes requests from an OpenAPI document: a valid one with real ids, then up to two things in it spoiled. */
export function requestMaker(document, { below, chance, pick }, picture) {
  const files = badFiles(picture);
  const seen = { ids: new Map(), cursors: [], codes: ["000000"] };

  /** Keeps what a reply names, under each word of its path, for later requests. */
  function learn(path, body) {
    if (body.nextCursor) seen.cursors.push(body.nextCursor);
    for (const record of [body, ...(body.items ?? [])]) {
      if (record.code) seen.codes.push(record.code);
      const id = record.paymentId ?? record.id;
      const stem = stemOf(record.paymentId ? "payment" : path.split("/").findLast((word) => !word.startsWith("{")));
      if (id && !seen.ids.get(stem)?.includes(id)) seen.ids.set(stem, [...(seen.ids.get(stem) ?? []).slice(-30), id]);
    }
  }
  const idFor = (word) =>
    pick((chance(90) && seen.ids.get(stemOf(word))) || pick([[randomUUID()], ...seen.ids.values()]));

  function validText(schema, name, uploads) {
    const day = `${2025 + below(4)}-0${1 + below(9)}-1${below(9)}`;
    if (name === "cursor") return chance(50) ? pick(BAD_CURSORS) : pick(seen.cursors);
    if (name === "code") return pick(seen.codes);
    if (/Urls?$/.test(name)) return uploads[PURPOSE_BY_NAME[name]] ?? pick(Object.values(uploads));
    if (schema.format === "uuid") return idFor(name);
    const known = TEXT_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
    if (known ?? schema.format) return known ?? (schema.format === "date" ? day : `${day}T10:00:00Z`);
    return chance(15)
      ? "क".repeat(Math.min(schema.maxLength ?? 9, 5000))
      : pick(["Jaipur", "khakhra", "true", `Text ${below(999)}`]);
  }

  function valid(schema, name, uploads) {
    if (schema.$ref) return valid(document.components.schemas[schema.$ref.split("/").at(-1)], name, uploads);
    if ("const" in schema || schema.enum) return pick(schema.enum ?? [schema.const]);
    if (schema.anyOf ?? schema.oneOf) return valid(pick(schema.anyOf ?? schema.oneOf), name, uploads);
    const { minimum = 1, maximum = 2 ** 53 - 1, required = [] } = schema;
    const number = () => pick([minimum, maximum, ...Array(4).fill(Math.min(maximum, minimum + below(100)))]);
    const byType = {
      string: () => validText(schema, name, uploads),
      integer: number,
      number,
      boolean: () => chance(50),
      array: () => Array.from({ length: below(3) }, () => valid(schema.items ?? {}, name, uploads)),
      object: () =>
        Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([field]) => required.includes(field) || chance(40))
            .map(([field, inner]) => [field, valid(inner, field, uploads)]),
        ),
    };
    return byType[pick([schema.type].flat())]?.() ?? null;
  }

  const slotsOf = (holder) =>
    Object.entries(holder).flatMap(([key, value]) => [
      [holder, key],
      ...(value instanceof Object ? slotsOf(value) : []),
    ]);
  const asText = (value) => (typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toWellFormed();

  function make(template, { parameters = [], requestBody }, uploads) {
    const multipart = requestBody?.content["multipart/form-data"];
    const schema = (multipart ?? requestBody?.content["application/json"])?.schema;
    const parts = { path: {}, query: {}, body: schema ? valid(schema, "", uploads) : {} };
    for (const { in: place, name, required, schema } of parameters) {
      const thing = name === "id" ? template.split("/{id}")[0] : name;
      if (required || chance(35)) parts[place][name] = valid(schema, thing, uploads);
    }
    const slots = Object.values(parts).flatMap(slotsOf);
    for (let spoiled = slots.length && pick([0, 1, 1, 2]); spoiled > 0; spoiled -= 1) {
      const [holder, key] = pick(slots);
      holder[key] = pick(BAD_VALUES);
    }

    const fields = (values) => Object.entries(values).map(([name, value]) => [name, asText(value)]);
    const query = new URLSearchParams([...fields(parts.query), ...(chance(3) ? fields(parts.query) : [])]);
    const path = template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(parts.path[name])));
    const { file: _, ...formFields } = Object.fromEntries(fields(parts.body));
    const body = multipart ? fileForm(pick(files), formFields, pick(["a.csv", "a.xlsx", "a.jpg"])) : parts.body;
    return {
      url: `${path}?${query}`,
      body: schema && (chance(4) ? pick(BAD_BODIES) : body),
      headers: chance(30) ? { "idempotency-key": pick([randomUUID(), randomUUID(), "again", "k".repeat(300)]) } : {},
    };
  }

  return { make, learn };
}
