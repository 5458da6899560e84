/** The expected failures of each section of the app's i18n catalogue. */
export interface ErrorNames {
  account: 'recording';
  api:
    | 'accountDeleted'
    | 'internal'
    | 'invalidCredentials'
    | 'invalidReceipt'
    | 'invalidRequest'
    | 'invalidResponse'
    | 'noServer'
    | 'notFound'
    | 'offline'
    | 'payloadTooLarge'
    | 'proRequired'
    | 'quotaExceeded'
    | 'rateLimited'
    | 'receiptInUse'
    | 'resyncRequired'
    | 'signedOut'
    | 'timeout'
    | 'unauthenticated'
    | 'unavailable'
    | 'unreachable';
  archive: 'notArchive';
  boats: 'hasSessions';
  coach: 'dailyLimit';
  common: 'storageFull' | 'unexpected';
  live: 'mountingMismatch' | 'noBoat' | 'noLocationAccess' | 'noMotion' | 'sensorStartDenied';
  polars:
    | 'ambiguousAxes'
    | 'apparentWind'
    | 'conflictingTargets'
    | 'incompletePair'
    | 'missingHeader'
    | 'missingWind'
    | 'noTargets'
    | 'notANumber'
    | 'notKnots'
    | 'notText'
    | 'secondTable'
    | 'speedRange'
    | 'tooLarge'
    | 'tooManyBins'
    | 'twaRange'
    | 'twsRange'
    | 'unsupportedColumn'
    | 'valueCount';
  pro: 'alreadyOwned' | 'purchaseRejected' | 'storeUnavailable';
  races: 'overlap';
  start: 'endsTooClose' | 'staleFix' | 'weakFix';
  trackFiles:
    | 'ambiguous'
    | 'damaged'
    | 'empty'
    | 'expandsTooFar'
    | 'noPositions'
    | 'noSeconds'
    | 'noTimes'
    | 'noTrack'
    | 'tooLarge'
    | 'tooManyPoints'
    | 'tooManyTracks'
    | 'tooSparse'
    | 'unknownFormat'
    | 'unsupportedZip';
  weather: 'noMarineCoverage' | 'noPosition' | 'noWindCoverage';
}

/** A key of the i18n catalogue, such as `polars.errors.tooLarge`. */
export type ErrorCode = {
  [Section in keyof ErrorNames]: `${Section}.errors.${ErrorNames[Section]}`;
}[keyof ErrorNames];
