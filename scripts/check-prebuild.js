// Generates both native projects in a temporary directory and checks their configuration.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { after, before, describe, test } = require("node:test");

const { IOSConfig, XML } = require("expo/config-plugins");

const PROJECT_ROOT = path.dirname(__dirname);
const INPUTS = [
  "app.config.ts",
  "app.json",
  "assets",
  "config",
  "modules",
  "package.json",
  "plugins",
];
const ANDROID_MAIN = "android/app/src/main";
const WIDGET_TARGET = "ExpoWidgetsTarget";

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), "earnback-prebuild-"));
const resolveOutput = (file) => path.join(outputDirectory, file);
const readText = (file) => fs.readFileSync(resolveOutput(file), "utf8");
const readAndroidXml = (file) => XML.parseXMLAsync(readText(`${ANDROID_MAIN}/${file}`));
const findAttributes = (elements, name) => elements.find(({ $ }) => $["android:name"] === name).$;

/** Passes on only PATH, so the caller's publisher variables do not affect the result. */
function runExpo(args, variables) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: outputDirectory,
    env: {
      PATH: process.env.PATH,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...variables,
    },
    stdio: "pipe",
  });
}

function readXcodeTarget(name) {
  const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
  const target = project.pbxTargetByName(name);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const resources = target.buildPhases.flatMap(({ value }) => phases[value]?.files ?? []);
  return { ...target, resources: resources.map(({ comment }) => comment) };
}

before(() => {
  for (const input of INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), resolveOutput(input), { recursive: true });
  }
  fs.cpSync(path.join(PROJECT_ROOT, ".env.example"), resolveOutput(".env.development.local"));
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), resolveOutput("node_modules"));
  runExpo(["prebuild", "--no-install"]);
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

describe("publisher settings", () => {
  test("a release bundle ignores the example values and names each missing variable", () => {
    assert.throws(
      () => runExpo(["export"]),
      /EARNBACK_SUPPORT_EMAIL: Not set.*EARNBACK_PRIVACY_URL: Not set.*EARNBACK_TERMS_URL: Not set/s,
    );
  });

  test("a malformed URL is rejected", () => {
    assert.throws(
      () => runExpo(["config"], { EARNBACK_TERMS_URL: "example.com/terms" }),
      /EARNBACK_TERMS_URL: Invalid URL/,
    );
  });
});

describe("iOS", () => {
  test("the app targets iPhone only", () => {
    assert.match(
      readText("ios/Earnback.xcodeproj/project.pbxproj"),
      /TARGETED_DEVICE_FAMILY = "1";/,
    );
  });

  test("the widget target is an app extension", () => {
    assert.match(readXcodeTarget(WIDGET_TARGET).productType, /app-extension/);
  });

  test("the widget supports the home screen and lock screen families", () => {
    const source = readText(`ios/${WIDGET_TARGET}/CreditsWidget.swift`);
    assert.deepEqual(source.match(/(system|accessory)\w+/g), [
      "systemSmall",
      "systemMedium",
      "systemLarge",
      "accessoryCircular",
      "accessoryRectangular",
      "accessoryInline",
    ]);
  });

  for (const target of ["Earnback", WIDGET_TARGET]) {
    test(`the app group is the only entitlement of ${target}`, async () => {
      const { plist } = await XML.parseXMLAsync(readText(`ios/${target}/${target}.entitlements`));
      assert.deepEqual(plist.dict[0].key, ["com.apple.security.application-groups"]);
      assert.deepEqual(plist.dict[0].array[0].string, ["group.com.earnback.app"]);
    });

    test(`${target} bundles the privacy manifest`, () => {
      assert.ok(readXcodeTarget(target).resources.includes("PrivacyInfo.xcprivacy in Resources"));
    });
  }

  test("Live Activities and background modes are not declared", () => {
    assert.doesNotMatch(readText("ios/Earnback/Info.plist"), /LiveActivities|UIBackgroundModes/);
  });

  test("the wallet is excluded from device backups", () => {
    assert.match(readText("ios/Earnback/Info.plist"), /ExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test("the privacy manifest declares no tracking or data collection", () => {
    const manifest = readText("ios/Earnback/PrivacyInfo.xcprivacy");
    assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
    assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test("the privacy manifest gives the reason for app group UserDefaults", () => {
    assert.match(readText("ios/Earnback/PrivacyInfo.xcprivacy"), /1C8F\.1/);
  });
});

describe("Android privacy and storage", () => {
  let permissions;
  let application;

  before(async () => {
    const { manifest } = await readAndroidXml("AndroidManifest.xml");
    permissions = manifest["uses-permission"];
    [application] = manifest.application;
  });

  test("the app manifest requests only INTERNET and VIBRATE", () => {
    const requested = permissions.filter(({ $ }) => $["tools:node"] !== "remove");
    assert.deepEqual(
      requested.map(({ $ }) => $["android:name"]),
      ["android.permission.INTERNET", "android.permission.VIBRATE"],
    );
  });

  for (const permission of [
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ]) {
    test(`libraries cannot add ${permission}`, () => {
      assert.equal(findAttributes(permissions, permission)["tools:node"], "remove");
    });
  }

  test("cloud backup is disabled", () => {
    assert.equal(application.$["android:allowBackup"], "false");
  });

  test("device transfer excludes the app's storage", async () => {
    const resource = application.$["android:dataExtractionRules"].replace("@", "res/");
    const rules = (await readAndroidXml(`${resource}.xml`))["data-extraction-rules"];
    assert.deepEqual(
      rules["device-transfer"][0].exclude.map(({ $ }) => $.domain),
      ["root", "file", "database", "sharedpref", "external"],
    );
  });

  for (const flag of [
    "firebase_messaging_auto_init_enabled",
    "firebase_analytics_collection_enabled",
  ]) {
    test(`${flag} is false`, () => {
      assert.equal(findAttributes(application["meta-data"], flag)["android:value"], "false");
    });
  }

  test("the AsyncStorage database limit is 64 MB", () => {
    assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=64$/m);
  });
});

describe("Android widget", () => {
  let application;
  let widget;

  before(async () => {
    const { manifest } = await readAndroidXml("AndroidManifest.xml");
    const widgetInfo = await readAndroidXml("res/xml/widgetprovider_creditswidget.xml");
    [application] = manifest.application;
    widget = widgetInfo["appwidget-provider"].$;
  });

  test("the widget receiver is registered", () => {
    assert.ok(findAttributes(application.receiver, ".widget.CreditsWidget"));
  });

  test("the widget updates every 30 minutes", () => {
    assert.equal(widget["android:updatePeriodMillis"], "1800000");
  });

  test("the widget defaults to 4 by 2 cells", () => {
    assert.equal(widget["android:targetCellWidth"], "4");
    assert.equal(widget["android:targetCellHeight"], "2");
  });

  test("the widget fonts are bundled", () => {
    assert.deepEqual(fs.readdirSync(resolveOutput(`${ANDROID_MAIN}/assets/fonts`)).sort(), [
      "IBMPlexMono_500Medium.ttf",
      "Inter_400Regular.ttf",
      "Inter_600SemiBold.ttf",
    ]);
  });

  test("the widget library's unrestricted image provider is removed", () => {
    const name = "com.reactnativeandroidwidget.RNWidgetImageProvider";
    assert.equal(findAttributes(application.provider, name)["tools:node"], "remove");
  });

  test("LauncherImageProvider takes over the authority of the library's provider", async () => {
    const { manifest } = await XML.parseXMLAsync(
      readText("node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml"),
    );
    const original = findAttributes(manifest.application[0].provider, ".RNWidgetImageProvider");
    const replacement = findAttributes(
      application.provider,
      "earnback.widget.LauncherImageProvider",
    );
    assert.equal(replacement["android:authorities"], original["android:authorities"]);
  });

  test("the LauncherImageProvider source is in the app module", () => {
    const source = readText(`${ANDROID_MAIN}/java/earnback/widget/LauncherImageProvider.kt`);
    assert.match(source, /^package earnback\.widget$/m);
  });
});
