const { withInfoPlist } = require('expo/config-plugins');

/** Removes the background mode that expo-task-manager always adds, and that no task here uses. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
