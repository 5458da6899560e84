const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_INTENT = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * Android passes the original launch intent to an activity that it recreates, or restores from
 * Recents. This replaces that intent before Expo reads it, so that its file or link opens only once.
 * A lifecycle listener cannot do it, because the activity passes it no `savedInstanceState`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLaunchIntentReset(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RESET_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'launch-intent-reset',
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
