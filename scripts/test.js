import "./build.js";
import { run } from "./steps.js";

await Promise.all(["lint", "format:check", "typecheck"].map((check) => run(`npm run ${check}`)));
for (const suite of ["backend", "app", "browser"]) await run(`npm run test:${suite}`);
