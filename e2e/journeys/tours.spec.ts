import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "@playwright/test";

function pathsIn(folder, ending) {
  const url = new URL(folder, import.meta.url);
  return readdirSync(url)
    .filter((file) => file.endsWith(ending))
    .flatMap((file) => [...readFileSync(new URL(file, url), "utf8").matchAll(/\bpath: ["`](.+?)["`]/g)])
    .map(([, path]) => path);
}

test("every screen that the app registers is a stop of some tour", () => {
  const toured = pathsIn("./", ".tour.spec.ts").map((path) => path.replace(/\$\{.+?\}/g, "id").split("?")[0]);
  const registered = pathsIn("../../mobile/src/navigation/routes/", ".routes.ts");
  const isToured = (path) => {
    const link = new RegExp(`^${path.replace(/\/:\w+(\??)/g, "(/[^/]+)$1")}$`);
    return toured.some((stop) => link.test(stop));
  };
  expect(registered).toContain("settings");
  expect(registered.filter((path) => !isToured(path))).toEqual([]);
});
