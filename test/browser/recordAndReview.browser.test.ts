import { serializeGpx } from '@luffline/core';
import { runSimulation } from '@luffline/dev/simulator';

import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/usePressGuard';
import { launchChromium } from '@test/support/browser';
import { startDevEntry } from '@test/support/startDevEntry';
import { startTestServer } from '@test/support/startTestServer';

/** The first page load bundles the app. */
const BUNDLE_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

let server;
let devEntry;
let browser;
let page;

beforeAll(async () => {
  server = await startTestServer();
  devEntry = await startDevEntry(server.url);
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  await devEntry?.stop();
  await server?.close();
});

beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(devEntry.url, { timeout: BUNDLE_TIMEOUT_MS });
  await completeOnboarding();
}, BUNDLE_TIMEOUT_MS);

afterEach(() => page.close());

async function pressButton(name) {
  // A press at the position of the previous one would otherwise count as a double tap.
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function completeOnboarding() {
  for (const heading of [/Welcome/, /screen locked/, /heel and trim/, /recording stops/]) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await pressButton('Continue');
  }
  await page.getByLabel('Boat name').fill('Kestrel');
  await pressButton('Save boat');
}

async function recordSimulatedRace() {
  await pressButton('Start Session');
  await pressButton('Mark wind');
  await page.getByLabel('TWD (°)').fill('225');
  await pressButton('Mark this wind');
  await page.evaluate('luffline.clock.advanceBy(15 * 60_000)');
  await page.getByRole('button', { name: 'Hold to stop' }).hover();
  await page.mouse.down();
  await page.waitForURL(/\/sessions\//);
  await page.mouse.up();
}

async function importSimulatedRace() {
  const gpxText = serializeGpx({ name: 'Club race', trackPoints: runSimulation().trackPoints });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('Import tracks');
  const file = { name: 'race.gpx', mimeType: 'text/xml', buffer: Buffer.from(gpxText) };
  await (await fileChooser).setFiles(file);
  await pressButton('Import');
  await page.getByRole('tab', { name: 'Manoeuvres' }).waitFor();
}

test('a new user records a simulated race and opens a graded tack', async () => {
  await recordSimulatedRace();

  await page.getByRole('tab', { name: 'Manoeuvres' }).click();
  await page
    .getByRole('button', { name: /Tack \d+ to port/ })
    .first()
    .click();

  await page.getByRole('heading', { name: 'Speed through the turn' }).waitFor();
  const grade = page.getByLabel(/^Grade/).filter({ visible: true });
  expect(await grade.innerText()).toBe('B');
});

test('an imported session survives a reload', async () => {
  await importSimulatedRace();
  // The preview copies its database to IndexedDB 200 ms after a write.
  await page.waitForTimeout(2000);

  await page.goto(devEntry.url);

  const sessionRow = page.getByRole('button', { name: /Club race/ });
  expect(await sessionRow.innerText()).toContain('Kestrel');
});
