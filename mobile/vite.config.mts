import { defineConfig, type Plugin, type Rolldown } from "vite";

/** Parts that libraries import unconditionally and this app never runs. */
const NEVER_RUN = [
  // Every screen draws its own header.
  /@react-navigation\/elements\/.*\/Header\/Header(BackButton|SearchBar|Button|Title|Background)?\.js$/,
  /react-native-web\/.*\/Animated(FlatList|SectionList)\.js$/,
  // Icons and QR codes are neither pressed nor transformed.
  /react-native-svg\/.*\/(SvgTouchableMixin|transform|transformToRn)\.js$/,
  // Requests go by XMLHttpRequest, which reports the progress of an upload.
  /axios\/lib\/adapters\/fetch\.js$/,
  // Only the server describes its API.
  /zod\/v4\/core\/(to-json-schema|json-schema-processors)\.js$/,
];

const leaveOut = (id: RegExp[]): Plugin => ({
  name: "leave-out",
  load: { filter: { id }, handler: () => "export {}" },
});

/** The start is a few files that load side by side, of which a release seldom changes the libraries. */
const CHUNKS: Rolldown.CodeSplittingGroup[] = [
  { name: "react", tags: ["$initial"], test: /node_modules.react(-dom)?[\\/]/ },
  { name: "react-native", tags: ["$initial"], test: /node_modules.react-native-web/ },
  { name: "contract", tags: ["$initial"], test: /contract.src/ },
  { name: "libraries", tags: ["$initial"], test: /node_modules/ },
  { name: "app", tags: ["$initial"] },
  // Each would be a request for a few hundred bytes. The two left out bring libraries with them.
  { name: "parts", test: /src.components.(?!PhotoPicker|QrCode)|react-native-heroicons/, minShareCount: 3 },
];

// The phone bundles come from Metro. The web build comes from Vite, whose tree shaking and code splitting
// leave far less to load before the first screen.
export default defineConfig({
  root: "web",
  base: "/app/",
  logLevel: "error",
  define: { __DEV__: "false", global: "globalThis", "process.env.EXPO_OS": '"web"' },
  plugins: [leaveOut(NEVER_RUN)],
  resolve: {
    alias: [
      { find: "react-native", replacement: "react-native-web" },
      // The CommonJS icons would bring in all of react-native-svg.
      { find: /^(react-native-heroicons\/\w+)\/(\w+)$/, replacement: "$1/esm/$2" },
    ],
    extensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"],
  },
  build: {
    outDir: "../dist/web",
    emptyOutDir: true,
    target: "chrome90",
    rolldownOptions: {
      // React Native packages ship JSX in .js files, and Expo imports types as if they were values.
      moduleTypes: { ".js": "jsx" },
      shimMissingExports: true,
      output: { codeSplitting: { groups: CHUNKS } },
    },
  },
});
