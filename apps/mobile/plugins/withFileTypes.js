const { withInfoPlist, withPlugins } = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/** Track formats that iOS does not declare: identifier, description, parent, extensions, MIME type. */
const TRACK_TYPES = [
  ['com.topografix.gpx', 'GPX track', 'public.xml', ['gpx'], 'application/gpx+xml'],
  ['com.garmin.fit', 'FIT activity', 'public.data', ['fit'], 'application/vnd.ant.fit'],
  ['com.garmin.tcx', 'TCX activity', 'public.xml', ['tcx'], 'application/vnd.garmin.tcx+xml'],
  [
    'com.google.earth.kml',
    'KML track',
    'public.xml',
    ['kml'],
    'application/vnd.google-earth.kml+xml',
  ],
  ['com.google.earth.kmz', 'KMZ track', 'public.data', ['kmz'], 'application/vnd.google-earth.kmz'],
  ['com.luffline.vkx', 'Vakaros log', 'public.data', ['vkx'], 'application/x-vkx'],
  [
    'com.luffline.nmea',
    'NMEA 0183 log',
    'public.plain-text',
    ['nmea', 'nma'],
    'application/x-nmea',
  ],
].map(declareType);

const ARCHIVE_TYPE = declareType([
  'com.luffline.archive',
  'Luffline archive',
  'public.data',
  ['luffline'],
  'application/vnd.luffline.archive',
]);

/** Types that iOS declares itself. A logger often names its file `.txt` or `.log`. */
const IOS_SYSTEM_TYPES = [
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
  'public.plain-text',
  'public.zip-archive',
  'org.gnu.gnu-zip-archive',
];

/** Android apps send a file with an extension that they do not know as `application/octet-stream`. */
const ANDROID_MIME_TYPES = [
  ...[...TRACK_TYPES, ARCHIVE_TYPE].map((type) => type.UTTypeTagSpecification['public.mime-type']),
  'application/gpx',
  'application/gzip',
  'application/octet-stream',
  'application/xml',
  'application/zip',
  'text/comma-separated-values',
  'text/csv',
  'text/xml',
];

function declareType([identifier, description, parentIdentifier, extensions, mimeType]) {
  return {
    UTTypeIdentifier: identifier,
    UTTypeDescription: description,
    UTTypeConformsTo: [parentIdentifier],
    UTTypeTagSpecification: {
      'public.filename-extension': extensions,
      'public.mime-type': mimeType,
    },
  };
}

/** @type {ConfigPlugin} */
function withDocumentTypes(config) {
  return withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      // iOS then passes a copy, which needs no security scope and may be moved.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: TRACK_TYPES,
      UTExportedTypeDeclarations: [ARCHIVE_TYPE],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Track',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            ...TRACK_TYPES.map((type) => type.UTTypeIdentifier),
            ...IOS_SYSTEM_TYPES,
          ],
        },
        {
          CFBundleTypeName: ARCHIVE_TYPE.UTTypeDescription,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [ARCHIVE_TYPE.UTTypeIdentifier],
        },
      ],
    });
    return modConfig;
  });
}

/** @type {ConfigPlugin} */
function withViewIntentFilter(config) {
  const intentFilter = {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [
      { scheme: 'content' },
      ...[...ANDROID_MIME_TYPES, 'text/plain'].map((mimeType) => ({ mimeType })),
    ],
  };
  config.android.intentFilters = [...(config.android.intentFilters ?? []), intentFilter];
  return config;
}

/**
 * Lists the app in other apps' Open in and Share menus for tracks and archives.
 *
 * @type {ConfigPlugin}
 */
module.exports = function withFileTypes(config) {
  // `text/plain` is excluded, because expo-sharing drops a file that is shared with that type.
  const android = {
    enabled: true,
    singleShareMimeTypes: ANDROID_MIME_TYPES,
    multipleShareMimeTypes: ANDROID_MIME_TYPES,
  };
  return withPlugins(config, [
    withDocumentTypes,
    withViewIntentFilter,
    ['expo-sharing', { android }],
  ]);
};
