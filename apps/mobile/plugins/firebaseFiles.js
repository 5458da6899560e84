const { existsSync } = require('node:fs');
const path = require('node:path');

/**
 * Returns the paths of both Firebase files, or null unless both exist: Firebase's config plugins
 * fail when either is missing.
 *
 * @returns {{ android: string, ios: string } | null}
 */
exports.findFirebaseFiles = function findFirebaseFiles() {
  const directory = path.resolve(__dirname, '..', process.env.FIREBASE_FILES_DIRECTORY ?? '');
  const android = path.join(directory, 'google-services.json');
  const ios = path.join(directory, 'GoogleService-Info.plist');
  return existsSync(android) && existsSync(ios) ? { android, ios } : null;
};
