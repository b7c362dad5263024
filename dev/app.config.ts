import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Earnback",
  slug: "earnback",
  version: "1.0.0",
  scheme: "earnback",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
};

export default config;
