const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * expo-notifications and expo-widgets always declare push notifications and Live Activities, and
 * the app uses neither. Mods run in reverse order, so this plugin must be listed before both.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutPushCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
