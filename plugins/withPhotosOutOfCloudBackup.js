const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Android stops backing an app up once it passes 25 MB, database included: about 60 photos.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPhotosOutOfCloudBackup(config) {
  const withRulesNamed = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return manifest;
  });

  return withDangerousMod(withRulesNamed, [
    'android',
    async (project) => {
      const resources = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, 'backupRules'), resources, { recursive: true });
      return project;
    },
  ]);
};
