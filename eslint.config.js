const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const jestPlugin = require("eslint-plugin-jest");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A layer may import only the layers after it.
const LAYERS = [
  ["screens"],
  ["components"],
  ["ui"],
  ["hooks"],
  ["context"],
  ["store"],
  ["counter", "detector", "i18n"],
  ["constants"],
];
const APP_DIRECTORIES = LAYERS.flat();
const APP_FILES = [
  "index.js",
  "App.js",
  ...[...APP_DIRECTORIES, "services", "modules"].map((name) => `${name}/**`),
];
const NETWORK_GLOBALS = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "EventSource",
  "RTCPeerConnection",
  "navigator",
];
const NETWORK_MODULES = ["expo/fetch", "expo-network", "expo-updates"];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports point one way; see docs/architecture.md.",
  })),
  {
    target: ["App.js", ...APP_DIRECTORIES],
    from: ["services", "modules"],
    message: "Only an entry point imports services.",
  },
  {
    target: ["index.js", "App.js", "services", "modules", ...APP_DIRECTORIES],
    from: ["dev", "test", "scripts"],
    message: "App code never imports dev/, test/ or scripts/.",
  },
];

module.exports = defineConfig([
  globalIgnores(["ios/", "android/", "dist/", ".build/", "**/.expo/"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: APP_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        {
          globals: NETWORK_GLOBALS,
          checkGlobalObject: true,
          globalObjects: ["global"],
        },
      ],
      "no-restricted-imports": ["error", { paths: NETWORK_MODULES }],
    },
  },
  {
    files: ["counter/**", "detector/**", "store/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native", "expo*"] },
      ],
    },
  },
  {
    files: [
      "*.config.js",
      "**/*.config.js",
      "plugins/**",
      "scripts/**",
      "test/**",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**", "scripts/benchmark/render.js"],
    ignores: ["test/e2e/**"],
    extends: [jestPlugin.configs["flat/recommended"]],
  },
]);
