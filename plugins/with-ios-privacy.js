const {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const WIDGET_TARGET = "ExpoWidgetsTarget";
const PRIVACY_MANIFEST = "PrivacyInfo.xcprivacy";

/** expo-notifications and expo-widgets both add the entitlement unconditionally. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** The widget extension reads UserDefaults, so its bundle needs the privacy manifest too. */
function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetId = project.findTargetKey(WIDGET_TARGET);
    if (project.buildPhase("Resources", targetId)) {
      return modConfig;
    }
    const { children } = project.pbxGroupByName(modConfig.modRequest.projectName);
    const buildFile = {
      uuid: project.generateUuid(),
      fileRef: children.find(({ comment }) => comment === PRIVACY_MANIFEST).value,
      basename: PRIVACY_MANIFEST,
      group: "Resources",
      target: targetId,
    };
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetId);
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
    return modConfig;
  });
}

/** Edits the output of other plugins. List it first in `plugins`: mods run in reverse order. */
module.exports = function withIosPrivacy(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutLiveActivities,
    withWidgetPrivacyManifest,
  ]);
};
