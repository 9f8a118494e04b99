import { defineConfig } from "vite";

// The phone bundles come from Metro. The web build comes from Vite, whose tree shaking and code splitting
// leave far less to load before the first screen.
export default defineConfig({
  root: "web",
  base: "/app/",
  logLevel: "error",
  define: { __DEV__: "false", global: "globalThis", "process.env.EXPO_OS": '"web"' },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"],
  },
  build: {
    outDir: "../dist/web",
    emptyOutDir: true,
    target: "chrome90",
    // React Native packages ship JSX in .js files, and Expo imports types as if they were values.
    rolldownOptions: { moduleTypes: { ".js": "jsx" }, shimMissingExports: true },
  },
});
