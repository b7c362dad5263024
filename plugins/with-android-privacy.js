const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** expo-notifications links Firebase Messaging, which the app never uses. */
const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
];

/** Lets LauncherImageProvider resolve the default launcher on Android 11 and later. */
const LAUNCHER_QUERY = {
  action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
  category: [{ $: { "android:name": "android.intent.category.HOME" } }],
};

const IMAGE_PROVIDERS = [
  {
    $: {
      "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
      "tools:node": "remove",
    },
  },
  {
    $: {
      "android:name": "earnback.widget.LauncherImageProvider",
      "android:authorities": "${applicationId}.rnwidget.imageprovider",
      "android:exported": "true",
    },
  },
];

/** Appends each of `additions` once, since prebuild can run on an existing manifest. */
function appendMissing(elements, additions) {
  const existing = new Set(elements.map((element) => JSON.stringify(element)));
  return [...elements, ...additions.filter((addition) => !existing.has(JSON.stringify(addition)))];
}

function withManifestEntries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const androidManifest = ensureToolsAvailable(modConfig.modResults);
    const application = getMainApplicationOrThrow(androidManifest);
    const [queries] = androidManifest.manifest.queries;

    // From Android 12, allowBackup="false" alone still permits device-to-device transfer.
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    FIREBASE_FLAGS.forEach((flag) => addMetaDataItemToMainApplication(application, flag, "false"));
    application.provider = appendMissing(application.provider ?? [], IMAGE_PROVIDERS);
    queries.intent = appendMissing(queries.intent, [LAUNCHER_QUERY]);
    return modConfig;
  });
}

function withSourceFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main");
      await cp(path.join(__dirname, "android-privacy"), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/** Disables backup, device transfer and Firebase, and hides the widget's image from other apps. */
module.exports = function withAndroidPrivacy(config) {
  return withSourceFiles(withManifestEntries(config));
};
