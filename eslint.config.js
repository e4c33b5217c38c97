const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// The folders of src/, lowest first. Each may import only those before it.
const LAYERS = ["core", "services", "ui", "features", "shell", "app"];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(index + 1).map((higher) => `src/${higher}`),
  message: "Imports run one way: see LAYERS in eslint.config.js.",
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "coverage", "test-results"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
  },
  {
    files: ["src/**", "index.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // React Compiler skips, in silence, a component whose syntax it can't handle.
      "react-hooks/todo": "error",
      "no-restricted-imports": [
        "error",
        {
          name: "zod",
          message: "Use zod/v3. The main entry adds 0.5 MB of bytecode, mostly locales.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "WhileStatement[test.value=true], ForStatement[test=null], DoWhileStatement",
          message: "Hermes' optimiser can end a loop with no opening test after one pass.",
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["src", "index.tsx"],
              from: ["dev", "test", "e2e", "scripts"],
              message: "Stand-ins are handed in by the dev entry.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/tides/engine/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\./)", message: "The engine imports only its own files." }] },
      ],
    },
  },
]);
