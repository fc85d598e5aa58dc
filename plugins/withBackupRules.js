const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/**
 * expo-secure-store's default rules back up only shared preferences, so a new Android phone would
 * lose hidden photos, mutes and imports. These rules exclude only the session token, whose
 * encryption key cannot leave the phone.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, "app/src/main/res/xml");
      await cp(path.join(__dirname, "backupRules"), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
