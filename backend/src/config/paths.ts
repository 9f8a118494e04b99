import { fileURLToPath } from "node:url";

/** This file and the bundled program both sit three folders below the package's root. */
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot("backend/migrations");
export const WEB_BUILD_DIR = fromRoot("mobile/dist/web");
