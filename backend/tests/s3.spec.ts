import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { S3 } from "@aws-sdk/client-s3";
import { openMediaStore } from "../src/adapters/media/media-store";
import { backUp } from "../src/backup/backup";
import { restore } from "../src/backup/restore";
import { readStorageSettings } from "../src/config/settings";
import { fileForm, ok, photo, refused } from "./support/api";
import { eventually, freePort, launch, scratchFolder } from "./support/program";
import { needsPostgres } from "./support/serve";
import { createPostgresDatabase, startTestServer } from "./support/test-server";

const skip = needsPostgres.skip || (spawnSync("weed", ["version"]).status !== 0 && "SeaweedFS (weed) is not on PATH");
const KEYS = { accessKeyId: "hub", secretAccessKey: "only-for-this-test" };

async function startSeaweed(buckets) {
  const folder = scratchFolder();
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  writeFileSync(
    join(folder, "s3.json"),
    JSON.stringify({ identities: [{ name: "hub", credentials, actions: ["Admin"] }] }),
  );
  const options = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.electionTimeout": "1s",
    "master.volumeSizeLimitMB": 16,
    "volume.max": 40,
    "volume.minFreeSpace": "1MiB",
    "filer.localSocket": join(folder, "filer.sock"),
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.localSocket": join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  for (const part of ["master", "volume", "filer", "s3"])
    for (const port of ["port", "port.grpc"]) options[`${part}.${port}`] = await freePort();
  const weed = launch(["server", ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)], {}, ["weed"]);

  const endpoint = `http://127.0.0.1:${options["s3.port"]}`;
  const client = new S3({ endpoint, region: "us-east-1", credentials: KEYS, forcePathStyle: true, maxAttempts: 1 });
  for (const Bucket of buckets) await eventually(() => client.createBucket({ Bucket }));
  return {
    stop: () => weed.stop("SIGKILL"),
    settingsFor: (bucket) => ({
      S3_BUCKET: bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    }),
  };
}

test(
  "media lives in an S3-compatible store, is backed up from it, and its outage is a 503",
  { skip },
  async (context) => {
    const seaweed = await startSeaweed(["media", "restored"]);
    context.after(seaweed.stop);
    const hub = await startTestServer({ ...seaweed.settingsFor("media"), LOG_LEVEL: "silent" });
    context.after(hub.close);
    const member = await hub.join();
    const proof = Buffer.from("%PDF-1.7 proof");
    const [pictureUrl, proofUrl] = [await member.upload("post"), await member.upload("proof", proof)];
    assert.deepEqual(await ok(member.get(proofUrl)), proof);
    assert.equal(existsSync(join(hub.dataDir, "media")), false);

    const file = join(scratchFolder(), "hub.tar.gz");
    const database = await createPostgresDatabase();
    context.after(database.drop);
    const place = readStorageSettings({
      ...seaweed.settingsFor("restored"),
      DATABASE_URL: database.url,
      DATA_DIR: scratchFolder(),
    });
    await backUp(hub.ctx.settings, file);
    await restore(place, file);
    const [restored, keys] = [await openMediaStore(place), await hub.ctx.media.keys()];
    assert.equal(keys.length, 3);
    assert.deepEqual(await restored.keys(), keys);
    for (const key of keys) assert.deepEqual(await restored.get(key), await hub.ctx.media.get(key));

    const pictureKey = pictureUrl.replace("/media/", "");
    await hub.ctx.media.remove(pictureKey);
    await hub.ctx.media.remove(pictureKey);
    await refused(member.get(pictureUrl), 404, "NOT_FOUND");

    await seaweed.stop();
    await refused(member.post("/media", fileForm(await photo())), 503, "UNAVAILABLE");
  },
);
