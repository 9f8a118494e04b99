import { buildServer } from "./build-server.js";
import { buildWeb } from "./build-web.js";
import { installIfNeeded } from "./steps.js";

await installIfNeeded();
await Promise.all([buildServer(), buildWeb()]);
