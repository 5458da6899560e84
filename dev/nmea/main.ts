// Usage: npm run dev:nmea -- [TRACK_FILE] [--host ADDRESS] [--port NUMBER] [--speed FACTOR]
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { findLongestTrack, parseTrackFile, type TrackPoint } from '@luffline/core';

import { runSimulation } from '../simulator';
import { parseArgumentFile, parseNumberOption } from '../tools/arguments';
import { formatNmeaPoint } from '../trackFiles/formatNmea';
import { addInstrumentChannels } from './simulateInstruments';
import { startNmeaServer } from './startNmeaServer';

/** Assigned to NMEA 0183 by IANA. */
const DEFAULT_PORT = 10_110;
const MAX_STEP_MS = 10_000;

function loadPoints(filePath: string | undefined): TrackPoint[] {
  if (filePath === undefined) return addInstrumentChannels(runSimulation());
  return findLongestTrack(parseArgumentFile(filePath, parseTrackFile).tracks).points;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { host: { type: 'string' }, port: { type: 'string' }, speed: { type: 'string' } },
  });
  const port = parseNumberOption('port', values.port, 0, 65_535) ?? DEFAULT_PORT;
  const speed = parseNumberOption('speed', values.speed, 0.1, 100) ?? 1;
  const points = loadPoints(positionals.at(0));
  const server = await startNmeaServer({ host: values.host, port });
  console.log(`NMEA 0183 on ${server.address.host}, port ${server.address.port}`);

  for (let index = 0; ; index = (index + 1) % points.length) {
    server.sendText(formatNmeaPoint(points[index]));
    const stepMs = (points.at(index + 1)?.t ?? Infinity) - points[index].t;
    await setTimeout(Math.min(stepMs, MAX_STEP_MS) / speed);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
