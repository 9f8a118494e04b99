import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/", "data/", "mobile/ios/", "mobile/android/"]),
  { files: ["mobile/**"], extends: [expo] },
  {
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules, files }) => (files ? {} : rules))),
      "@typescript-eslint/no-invalid-void-type": "off",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      eqeqeq: "error",
      "prefer-const": "error",
    },
    files: ["**/*.{js,mjs,ts,mts,tsx}"],
    plugins: { "@typescript-eslint": typescript.plugin },
    languageOptions: { parser: typescript.parser },
  },
  // Expo loads its configuration as CommonJS.
  { files: ["mobile/*.js", "mobile/plugins/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    // The type check already resolves every import, and does it faster.
    files: ["mobile/**"],
    rules: Object.fromEntries(
      [
        "namespace",
        "default",
        "named",
        "export",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
        "no-duplicates",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
);
