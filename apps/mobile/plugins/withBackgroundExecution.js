const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/**
 * react-native-background-actions declares its service without the type that Android 14 requires.
 *
 * @type {ConfigPlugin}
 */
function withLocationService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'location' } },
    ];
    return modConfig;
  });
}

/**
 * Replaces the whole list, because expo-task-manager always adds `fetch`.
 *
 * @type {ConfigPlugin}
 */
function withBackgroundModes(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location', 'audio'];
    return modConfig;
  });
}

/**
 * expo-notifications always adds the push entitlement, and the app's notifications are local.
 *
 * @type {ConfigPlugin}
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * Declares what runs on a locked phone. List it first, because mods run in reverse order.
 *
 * @type {ConfigPlugin}
 */
module.exports = function withBackgroundExecution(config) {
  return withPlugins(config, [withLocationService, withBackgroundModes, withoutPushEntitlement]);
};
