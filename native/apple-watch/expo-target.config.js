/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'FlarepathWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: `../../${config.icon}`,
  colors: { $accent: '#E8919E' },
  frameworks: ['SwiftUI', 'CoreLocation', 'WatchConnectivity'],
});
