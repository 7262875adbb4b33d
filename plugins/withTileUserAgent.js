const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';
const EXISTING_STATEMENT = /\n *System\.setProperty\("http\.agent".*/;

/** Returns the Kotlin `source` of MainApplication with the default User-Agent set at start-up. */
function addUserAgent(source, userAgent) {
  if (!source.includes(ANCHOR)) {
    throw new Error(`MainApplication has no "${ANCHOR}" call to set the tile User-Agent after.`);
  }
  const statement = `System.setProperty("http.agent", ${JSON.stringify(userAgent)})`;
  return source.replace(EXISTING_STATEMENT, '').replace(ANCHOR, `${ANCHOR}\n    ${statement}`);
}

/**
 * The OpenStreetMap tile policy requires a User-Agent that names the app. react-native-maps has no
 * header option, and downloads with Android's default agent. The default on iOS names the app.
 */
function withTileUserAgent(config) {
  const userAgent = `${config.name}/${config.version} (${config.android.package}; Android)`;
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = addUserAgent(modConfig.modResults.contents, userAgent);
    return modConfig;
  });
}

module.exports = withTileUserAgent;
