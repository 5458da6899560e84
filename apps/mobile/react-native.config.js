const { findFirebaseFiles } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Crashlytics's Xcode build phase fails without its file, so link Firebase only when it is there.
module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
