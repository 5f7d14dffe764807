const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const tests = ["**/*.test.{js,jsx}"];
const scaffolding = ["./dev", "./test", "./bench"];

const phoneOnlyLibraries = [
  "@react-native-async-storage/*",
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "expo-constants",
  "expo-crypto",
  "expo-file-system",
  "expo-keep-awake",
  "expo-location",
  "expo-media-library",
  "expo-secure-store",
  "react-native-ble-plx",
  "react-native-maps",
  "react-native-share",
  "react-native-webview",
  "react-native-wifi-reborn",
];

// Node and Chromium have these, so no test would notice that the phone does not.
const missingFromHermes = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { property: "toBase64" },
  { property: "formatRange" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "signal", property: "reason" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((use) => ({ ...use, message: "Hermes does not have it." }));

const globalsMissingFromHermes = [
  "Buffer",
  "crypto",
  "document",
  "EventSource",
  "localStorage",
  "location",
  "WebAssembly",
  "Worker",
];

const forbidImports = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "dev/.data/", "test-results/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      // These parse every imported library, which takes minutes; the bundles catch the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.js", "{server,dev,test,bench,plugins}/**", ...tests],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{app,native}/**/*.test.{js,jsx}", "test/phone/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["index.js", "{app,modules,native,server}/**/*.{js,jsx}"],
    ignores: tests,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ".", from: scaffolding },
            { target: "./app", from: ["./native", "./server"] },
            { target: "./native", from: ["./app", "./server"] },
            { target: "./modules", from: ["./app", "./native", "./server"] },
            { target: "./server", from: ["./app", "./native"] },
            {
              target: ["./server", "./modules/rules"],
              from: "./modules",
              except: ["./rules"],
            },
            {
              target: ["components", "context", "hooks", "utils"].map(
                (folder) => `./app/${folder}`,
              ),
              from: "./app/screens",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{app,modules,native}/**/*.{js,jsx}"],
    ignores: tests,
    rules: {
      "no-restricted-globals": ["error", ...globalsMissingFromHermes],
      "no-restricted-properties": ["error", ...missingFromHermes],
    },
  },
  {
    files: ["app/**/*.{js,jsx}"],
    ignores: tests,
    rules: forbidImports(phoneOnlyLibraries, "Take it from usePlatform()."),
  },
  {
    files: ["modules/**/*.js"],
    ignores: tests,
    rules: forbidImports(
      ["react", "react-*", "@react-*", "expo", "expo-*", "node:*"],
      "Modules run unchanged in Node, Hermes and a browser.",
    ),
  },
]);
