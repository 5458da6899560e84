import { spawnSync } from 'node:child_process';

const GPX_PATH = 'test/fixtures/gpx/logger-1.0.gpx';

function runAnalyze(...commandArguments) {
  return spawnSync('npm', ['run', '--silent', 'analyze', '--', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the analysis in a wind direction without a speed', () => {
  expect(JSON.parse(runAnalyze(GPX_PATH, '--twd', '0').stdout)).toMatchObject({
    pointCount: 3,
    maxSogKn: expect.closeTo(6.03),
    wind: { twdDeg: 0, twsKn: null },
    legs: [{ type: 'upwind' }],
    manoeuvres: [],
    losses: [],
    findings: [],
  });
});

test.each([
  [['package.json'], 'package.json: The file must be GPX, FIT, TCX, KML, VKX, CSV or NMEA 0183'],
  [
    [GPX_PATH, '--polar', '.prettierrc'],
    '.prettierrc: The file contains no table of target speeds',
  ],
  [[GPX_PATH, '--track', '2'], '--track must be a number in [1, 1], received "2"'],
  [[GPX_PATH, '--twd', '412'], '--twd must be a number in [0, 360], received "412"'],
])(
  'prints the cause and exits with 1 for the arguments %j',
  (commandArguments, expectedMessage) => {
    expect(runAnalyze(...commandArguments)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  },
);
