const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Sets the limit of AsyncStorage's Android database, which defaults to 6 MB, to `megabytes`. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });
};
