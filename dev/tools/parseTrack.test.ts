import { spawnSync } from 'node:child_process';

function runParseTrack(...options) {
  const commandArguments = ['test/fixtures/nmea/no-date.nmea', ...options];
  return spawnSync('npm', ['run', '--silent', 'parse-track', '--', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the tracks of a file', () => {
  expect(JSON.parse(runParseTrack('--date', '2026-06-13').stdout)).toMatchObject({
    format: 'nmea',
    skippedPointCount: 0,
    tracks: [{ name: null, points: [{ t: 1_781_348_400_000 }, {}], races: [], startLines: [] }],
  });
});

test('names the option that resolves an ambiguous file', () => {
  expect(runParseTrack()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Pass --date YYYY-MM-DD'),
  });
});
