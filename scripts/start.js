import { pathToFileURL } from "node:url";
import { PROGRAM } from "./build-server.js";
import "./build.js";

console.error("Starting…");
// Workers are forked from argv too, so they start the program and not this script.
process.argv.splice(1, 1, PROGRAM, "local");
await import(pathToFileURL(PROGRAM).href);
