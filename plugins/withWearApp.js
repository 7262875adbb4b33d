const { withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_STATEMENT = "include ':wear'";
const PROJECT_DIRECTORY_STATEMENT =
  "project(':wear').projectDir = new File(rootDir, '../native/wear-os')";

/**
 * Adds the Wear OS app to the generated Android project as the Gradle module `:wear`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    const settings = modConfig.modResults;
    if (!settings.contents.includes(INCLUDE_STATEMENT)) {
      settings.contents += `\n${INCLUDE_STATEMENT}\n${PROJECT_DIRECTORY_STATEMENT}\n`;
    }
    return modConfig;
  });
};
