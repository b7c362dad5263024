import { expo } from "../app.json";
import publisher from "./example-publisher.json";

// Native projects are generated from the repository root, so this project omits the native
// settings, whose asset and plugin paths are relative to that directory.
const { android, icon, ios, plugins, ...sharedConfig } = expo;

export default {
  ...sharedConfig,
  platforms: [...expo.platforms, "web"],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra: { publisher },
};
