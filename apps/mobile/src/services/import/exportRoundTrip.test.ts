import { serializeGpx } from '@luffline/core';
import { createMemoryFile, readSharedFile } from '@luffline/dev/standIns/files';

import { buildFleetTrack } from '@test/support/buildFleet';
import { START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedBoat } from '@test/support/seedPhone';

import { loadSessionDetails } from '../sessions/sessionDetails';

test.each(['gpx', 'csv'])('a %s export is imported completely on another phone', async (format) => {
  const range = { startT: START_T + 200_000, endT: START_T + 250_000 };
  const pin = { lat: 50.6, lon: -2.401 };
  const line = { pin, boatEnd: { lat: 50.6, lon: -2.399 }, isDownwindStart: false };
  const details = {
    name: 'Race "1", <final>',
    boat: { name: 'Merlin', className: 'Snipe', hullType: 'dinghy' },
    notes: { result: '=3rd', notes: 'Left paid\n]]> & more', rigSettings: 'Rake 6720' },
    isWindExact: true,
    marineRecords: [
      { t: START_T, waveHeightM: 0.4, currentSpeedKn: 1.2, currentDirDeg: 90, source: 'RTOFS' },
    ],
    windRecords: [{ t: START_T, twdDeg: 315, twsKn: 12, source: 'manual' }],
    races: [{ gunT: START_T + 60_000, finishT: START_T + 180_000, sequenceStartT: null, line }],
    startLines: [
      { ...line, t: START_T + 10_000 },
      { ...line, t: START_T + 260_000, isDownwindStart: true },
    ],
    dismissedRaces: [range],
    markCorrections: [{ kind: 'added', t: START_T + 120_000, positions: [pin] }],
    periodCorrections: [{ ...range, isSailing: false }],
  };
  const phone = await launchTestPhone();
  const { importer, repositories } = phone.services;
  seedBoat(phone);
  const gpxText = serializeGpx({ ...details, trackPoints: buildFleetTrack(0) });
  await importer.addFiles([createMemoryFile('race.gpx', gpxText)]);
  const [sessionId] = await importer.saveSelection();
  await phone.services.sessions.exporter.exportSession(
    repositories.sessions.findSession(sessionId),
    format,
  );
  const { services } = await launchTestPhone();

  await services.importer.addFiles([
    createMemoryFile('', readSharedFile(phone.standIns.files.sharedFiles[0])),
  ]);
  await services.importer.saveSelection();

  const [session] = services.repositories.sessions.listSessions();
  expect(loadSessionDetails(services.repositories, session)).toMatchObject(details);
  expect(services.repositories.tracks.listPoints(session.id)).toEqual(
    repositories.tracks.listPoints(sessionId),
  );
});
