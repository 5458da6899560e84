const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/** Each `newSrc` is inserted before the first line that matches its `anchor`. */
const INSERTIONS = [
  { tag: 'intent-import', anchor: /^import /, newSrc: 'import android.content.Intent' },
  {
    // Android passes the original intent again to an activity that it recreates, or restores from
    // Recents. A lifecycle listener cannot detect that, because it gets no `savedInstanceState`.
    tag: 'discard-repeated-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `\
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) setIntent(Intent.makeMainActivity(componentName))`,
  },
  {
    // A killed app that is still in Recents receives a file as a new intent, before JavaScript has
    // started, and React Native drops that event.
    tag: 'store-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `\
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Makes Android's `getInitialURL` return the file or link that has just opened the app, and never
 * one that opened it earlier.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: activity.contents, offset: 0, comment: '//' };
      activity.contents = CodeGenerator.mergeContents(options).contents;
    }
    return modConfig;
  });
};
