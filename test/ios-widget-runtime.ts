import path from "node:path";
import { createContext, runInContext } from "node:vm";

import { build } from "esbuild";

const BUNDLE_DIRECTORY = path.dirname(require.resolve("expo-widgets/bundle/index.ts"));

/** Mirrors the module replacements in the Metro configuration of expo-widgets. */
const STUB_FILES = {
  expo: "expo-stub.ts",
  "expo-modules-core": "expo-modules-core-stub.ts",
  react: "react-stub.ts",
  "react/jsx-runtime": "jsx-runtime-stub.ts",
  "react-native": "react-native-stub.ts",
};

/** Loads each stub as CommonJS, where a missing export is undefined as it is under Metro. */
const stubPlugin = {
  name: "widget-stubs",
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, ({ path: name }) => ({ path: name, namespace: "stub" }));
    onLoad({ filter: /./, namespace: "stub" }, ({ path: name }) => ({
      contents: `module.exports = ${STUB_FILES[name] ? `require("./${STUB_FILES[name]}")` : "{}"}`,
      resolveDir: BUNDLE_DIRECTORY,
    }));
  },
};

/**
 * Loads the widget extension's own script into an empty VM context. Returns the function that
 * renders a compiled widget function there, from its `source` text.
 */
export async function createWidgetRenderer() {
  const { outputFiles } = await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, "index.ts")],
    bundle: true,
    write: false,
    jsx: "automatic",
    tsconfigRaw: {},
    logLevel: "error",
    plugins: [stubPlugin],
  });
  const context = createContext();
  runInContext(outputFiles[0].text, context);
  return (source, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${source})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
