const { withXcodeProject } = require('expo/config-plugins');

/** Lists the app's languages in the Xcode project. Neither Expo nor @bacons/apple-targets does. */
module.exports = function withKnownRegions(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    for (const language of Object.keys(xcodeConfig.locales)) {
      xcodeConfig.modResults.addKnownRegion(language);
    }
    return xcodeConfig;
  });
};
