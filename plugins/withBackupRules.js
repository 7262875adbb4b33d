const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

/** Relative to the app's files directory. A restored directory choice prompts for access again. */
const BACKED_UP_PATHS = ['Databases/user.db', 'Databases/user.db-wal', 'backup-directory.txt'];

const INCLUDE_RULES = {
  include: BACKED_UP_PATHS.map((filePath) => ({ $: { domain: 'file', path: filePath } })),
};

const RULE_FILES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: { 'full-backup-content': INCLUDE_RULES },
  },
  // Android 12 and later. A transfer to a new phone has no rules, so it copies every file.
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': INCLUDE_RULES } },
  },
];

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const { resourceName, xml } of RULE_FILES) {
        const filePath = path.join(platformProjectRoot, `app/src/main/res/xml/${resourceName}.xml`);
        await XML.writeXMLAsync({ path: filePath, xml });
      }
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });
}

/**
 * Limits Android's cloud backup to the logbook. Above 25 MB Android backs up nothing, and the
 * aviation database and the JSON copies of the flights would soon exceed that.
 */
module.exports = function withBackupRules(config) {
  return withRuleAttributes(withRuleFiles(config));
};
