const { withAndroidManifest } = require('expo/config-plugins');

/** Stops an Android prebuild without a key, because react-native-maps would crash at launch. */
module.exports = function withRequiredMapsKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_API_KEY) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set. The Android map needs a key for the Maps SDK for ' +
          'Android, even though it shows no Google tiles. See docs/building.md.'
      );
    }
    return manifestConfig;
  });
};
