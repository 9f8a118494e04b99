import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { Platform } from "react-native";
import { dependencies } from "../package.json";

/** What `expo prebuild` would write. */
const { locales, _internal: generated } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);

function permissionsOfLibrary(name) {
  const manifest = `../node_modules/${name}/android/src/main/AndroidManifest.xml`;
  const declarations = existsSync(manifest) ? readFileSync(manifest, "utf8") : "";
  return Array.from(
    declarations.matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ([, permission]) => permission,
  );
}

if (Platform.OS === "android") {
  const { manifest } = generated.modResults.android.manifest;

  test("Android is asked only for what the app uses, whatever its libraries declare", () => {
    const libraries = [...Object.keys(dependencies), ...generated.autolinkedModules];
    const permissions = new Set(libraries.flatMap(permissionsOfLibrary));
    for (const { $ } of manifest["uses-permission"])
      permissions[$["tools:node"] === "remove" ? "delete" : "add"]($["android:name"]);
    expect([...permissions].sort()).toEqual(
      ["ACCESS_NETWORK_STATE", "CAMERA", "INTERNET", "POST_NOTIFICATIONS", "WRITE_EXTERNAL_STORAGE"].map(
        (name) => `android.permission.${name}`,
      ),
    );
  });

  test("Android keeps a member's data out of backups, and refuses plain HTTP", () => {
    const [{ $: application }] = manifest.application;
    expect(application).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
    expect(application).not.toHaveProperty("android:usesCleartextTraffic");
  });
} else {
  const { infoPlist, entitlements } = generated.modResults.ios;

  test("iOS is asked only for the camera and photos, in each language", () => {
    const texts = Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription")));
    expect(texts).toEqual(locales.en.ios);
    for (const language of ["en", "hi", "gu"])
      expect(Object.keys(locales[language].ios)).toEqual([
        "NSCameraUsageDescription",
        "NSPhotoLibraryUsageDescription",
        "NSPhotoLibraryAddUsageDescription",
      ]);
    expect(entitlements).toEqual({});
  });
}
