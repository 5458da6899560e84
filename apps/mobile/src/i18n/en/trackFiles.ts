export const trackFiles = {
  errors: {
    tooLarge: 'That file holds over {{maxMegabytes}} MB. Export one day at a time and try again.',
    expandsTooFar:
      'That archive unpacks to far more than a track would. Pick the track file itself.',
    tooManyPoints:
      'That file holds over 250 hours of sailing. Export fewer boats or days and try again.',
    tooManyTracks:
      'That file has over {{maxTrackCount}} tracks. Export fewer boats or days and try again.',
    empty: 'That file is empty. Export the track again.',
    unknownFormat:
      'That is not a track file. Luffline opens GPX, FIT, TCX, KML, VKX, CSV and NMEA logs, zipped or not. Save a spreadsheet as CSV first.',
    unsupportedZip:
      'That zip has a password, or is packed in a way Luffline cannot open. Unzip it and pick the files inside.',
    damaged: 'That file is too damaged to read. Export the track again.',
    noTrack: 'That file has no recorded track. Waypoints and routes cannot be imported.',
    noTimes: 'That track has no readable times, so it has no speeds. Export it with timestamps.',
    noSeconds:
      'That track’s times have no seconds, as happens when a spreadsheet saves it. Pick the original file.',
    noPositions: 'That track has no readable positions. Export it again.',
    tooSparse:
      'That track’s points are over {{maxIntervalS}} seconds apart, too far to work out speeds or turns. Export it in full detail, or log more often.',
    ambiguous:
      'That file can be read in more than one way. Import it again and answer the question.',
  },
};
