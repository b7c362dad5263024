import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Earnback",
  slug: "earnback",
  version: "1.0.0",
  scheme: "earnback",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
};

export default config;
