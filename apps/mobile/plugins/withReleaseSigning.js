const { withAppBuildGradle } = require('expo/config-plugins');

/** Gradle reads the environment itself, so that no generated file holds a password. */
const RELEASE_SIGNING = `
def uploadKeystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
if (uploadKeystorePath) {
    android.signingConfigs.create('upload') {
        storeFile = file(uploadKeystorePath)
        storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
        keyAlias = System.getenv('ANDROID_KEY_ALIAS')
        keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
    }
}
android.buildTypes.release.signingConfig = android.signingConfigs.findByName('upload')
`;

/**
 * Replaces the template's debug key in release builds. Without a keystore they are unsigned.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    const script = modConfig.modResults;
    if (!script.contents.includes(RELEASE_SIGNING)) script.contents += RELEASE_SIGNING;
    return modConfig;
  });
};
