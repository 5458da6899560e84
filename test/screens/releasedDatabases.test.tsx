import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@luffline/core';
import { screen } from '@testing-library/react-native';

import { START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';

describe.each(['1.0.0', '1.1.0'])('before a database from version %s is analysed', (version) => {
  const dumpPath = require.resolve(`@test/fixtures/databases/${version}.sql`);

  test.each([
    ['/sessions', /000°, 10\skn/],
    ['/progress', 'In 10–14 kn of wind'],
    ['/sessions/finished-session', 'Analysing your sail…'],
    ['/sessions/finished-session/fleet', 'Finding the fleet’s wind, marks and results…'],
  ])('%s shows %s', async (url, expectedText) => {
    const phone = await launchTestPhone({
      databaseDump: readFileSync(dumpPath, 'utf8'),
      startMs: START_T + HOUR_MS,
      // The processor then never starts.
      areTimeoutsSuspended: true,
    });

    await renderApp(phone, url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
