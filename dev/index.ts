import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { DevApp } from "./dev-app";
import { installPolyfills } from "./preview/polyfills";

if (Platform.OS === "web") {
  installPolyfills();
}

registerRootComponent(DevApp);
