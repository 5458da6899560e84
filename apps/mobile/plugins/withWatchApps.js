const { withPlugins, withSettingsGradle } = require('expo/config-plugins');

const WEAR_MODULE_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../../wearos')
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withWearModule(config) {
  return withSettingsGradle(config, (modConfig) => {
    const settings = modConfig.modResults;
    if (!settings.contents.includes(WEAR_MODULE_SETTINGS))
      settings.contents += WEAR_MODULE_SETTINGS;
    return modConfig;
  });
}

/**
 * Adds apps/watchos to the generated Xcode project and apps/wearos to the generated Gradle project.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWatchApps(config) {
  return withPlugins(config, [
    ['@bacons/apple-targets', { root: '../watchos', match: 'LufflineWatch' }],
    withWearModule,
  ]);
};
