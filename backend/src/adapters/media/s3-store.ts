import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import type { StorageSettings } from "../../config/settings-schema";
import type { MediaStore } from "./media-store";

export function s3Store(settings: StorageSettings): MediaStore {
  const {
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId = "",
    S3_SECRET_ACCESS_KEY: secretAccessKey = "",
  } = settings;
  // Endpoint, region, credentials and mode are all given, so the SDK looks nothing up elsewhere.
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: "standard",
    forcePathStyle: settings.S3_PATH_STYLE,
    // Not every S3-compatible store knows the newer checksums.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: 3000, socketTimeout: 20_000 },
  });
  return {
    put: async (Key, Body) => void (await client.putObject({ Bucket, Key, Body })),
    async get(Key) {
      const object = await client
        .getObject({ Bucket, Key })
        .catch((error: unknown) => (error instanceof NoSuchKey ? null : Promise.reject(error)));
      return object?.Body ? Buffer.from(await object.Body.transformToByteArray()) : null;
    },
    remove: async (Key) => void (await client.deleteObject({ Bucket, Key })),
    async keys() {
      const keys: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket }))
        keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
      return keys;
    },
  };
}
