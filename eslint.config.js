import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const APP_LAYERS = [
  ...["navigation", "screens", "components", "context", "hooks", "actions", "stores"],
  ...["queries", "utils", "styles", "sync", "services", "platform"],
];
const BACKEND_LAYERS = ["commands", "demo", "network", "routes", "controllers", "middleware", "services", "database"];
const TESTS = ["**/tests/**", "**/*.test.js", "e2e/**"];

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});
const upward = (layers, layer) =>
  layers.slice(0, layers.indexOf(layer)).map((above) => ({
    regex: `^(\\.\\./)+${above}/`,
    message: `Imports run one way: ${layers.join(", ")}, domain.`,
  }));

const NO_CLIENT_OR_STORAGE = {
  regex: "^axios$|async-storage|/services/client|/platform/storage",
  message: "Go through an action or a store.",
};
const NO_REACT = { regex: "^(react|expo|@react|@expo|zustand)", message: "This code also runs under plain Node." };
const NO_ENGINE = { regex: "^(kysely|better-sqlite3|mysql2)", message: "Only database/ knows an engine." };
const ALSO_FORBIDDEN = {
  screens: [NO_CLIENT_OR_STORAGE],
  components: [NO_CLIENT_OR_STORAGE],
  queries: [NO_REACT],
  sync: [NO_REACT],
};

const NOT_ON_HERMES = "Hermes lacks this, and tests under Node would not notice.";

export default [
  { ignores: ["mobile/dist/", "mobile/ios/", "mobile/android/", "**/.expo/", "data/", "data-demo/"] },
  js.configs.recommended,
  { ignores: ["mobile/src/**", "mobile/App.js", "domain/**"], languageOptions: { globals: globals.node } },
  ...expo.map((config) => (config.files ? config : { ...config, files: ["mobile/**/*.js"] })),
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  // The bundler lets a name through that its module does not export, and the screen then crashes.
  { files: ["mobile/src/**"], ignores: TESTS, rules: { "import/named": "error" } },

  ...APP_LAYERS.map((layer) =>
    forbid([`mobile/src/${layer}/**`], [...upward(APP_LAYERS, layer), ...(ALSO_FORBIDDEN[layer] ?? [])]),
  ),
  ...BACKEND_LAYERS.map((layer) =>
    forbid([`backend/${layer}/**`], [...upward(BACKEND_LAYERS, layer), ...(layer === "database" ? [] : [NO_ENGINE])]),
  ),
  forbid(
    ["domain/**"],
    [{ regex: "^(?!\\.|(valibot|papaparse|uuid)$)|/(backend|mobile)/", message: "The rules do no I/O." }],
  ),

  {
    files: ["backend/**"],
    ignores: [...TESTS, "backend/disk.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...["mkdir", "mkdirSync", "rename", "renameSync"].map((property) => ({
          object: "fs",
          property,
          message: "Use backend/disk.js, which also works on Windows.",
        })),
      ],
    },
  },
  {
    files: ["mobile/src/**", "domain/**"],
    ignores: [...TESTS, "**/*.web.js"],
    rules: {
      "no-restricted-globals": ["error", { name: "crypto", message: NOT_ON_HERMES }],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "toArray"].map((property) => ({ property, message: NOT_ON_HERMES })),
        { property: "localeCompare", message: "Hermes builds a collator for each call. Use domain/order.js." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop)$/]" +
            "[callee.object.callee.property.name='values'][callee.object.arguments.length=0]",
          message: NOT_ON_HERMES,
        },
      ],
    },
  },
];
