import { readSharedFile } from '@luffline/dev/standIns/files';

import { TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { seedSession } from '@test/support/seedPhone';

import { createSessionExporter } from './sessionExport';

async function exportGpx({ services, standIns }, sessionId) {
  const session = services.repositories.sessions.findSession(sessionId);
  await services.sessions.exporter.exportSession(session, 'gpx');
  return new TextDecoder().decode(readSharedFile(standIns.files.sharedFiles[0]));
}

test('exports a session whose stored report is in an earlier format', async () => {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone, { name: 'Club race' });
  const { analyses } = phone.services.repositories;
  analyses.saveAnalysis({ ...analyses.findOverview(sessionId), analysisVersion: 1, report: {} });

  expect(await exportGpx(phone, sessionId)).toContain('<name>Club race</name>');
});

test('exports a session whose analysis fails', async () => {
  const phone = await launchTestPhone();
  const sessionId = await seedSession(phone, { name: 'Club race' });
  const analyzer = { loadReport: () => Promise.reject(new Error('analysis failed')) };
  const exporter = createSessionExporter({ ...phone.services, analyzer });

  await exporter.exportSession(phone.services.repositories.sessions.findSession(sessionId), 'gpx');

  expect(phone.standIns.files.sharedFiles).toMatchObject([{ name: 'Club-race.gpx' }]);
});

describe('a session with a race', () => {
  let phone;
  let sessionId;

  beforeEach(async () => {
    phone = await launchTestPhone();
    const trackPoints = buildTrack(TWO_LAPS);
    sessionId = await seedSession(phone, { trackPoints, windRecords: NORTHERLY_WIND });
  });

  test('exports a waypoint for each mark', async () => {
    expect((await exportGpx(phone, sessionId)).match(/<wpt/g)).toHaveLength(3);
  });

  test('exports no waypoint immediately after the race is removed', async () => {
    const { repositories, start } = phone.services;

    start.races.removeRace(sessionId, repositories.analyses.findReport(sessionId).races[0]);

    expect(await exportGpx(phone, sessionId)).not.toContain('<wpt');
  });
});
