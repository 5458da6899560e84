import { readSharedFile } from '@luffline/dev/standIns/files';
import { screen } from '@testing-library/react-native';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { renderApp } from '@test/support/renderApp';
import { seedSession } from '@test/support/seedPhone';
import { pressControl } from '@test/support/userActions';

async function exportFromSettings() {
  const phone = await launchTestPhone();
  await seedSession(phone);
  await renderApp(phone, '/settings');
  await pressControl(/Export all sessions/);
  screen.unmount();
  return readSharedFile(phone.standIns.files.sharedFiles[0]);
}

async function importInSettings(content) {
  const phone = await launchTestPhone();
  await renderApp(phone, '/settings');
  phone.standIns.files.queueFile('all.luffline', content);
  await pressControl(/Import an archive/);
}

test('Settings moves a session to another phone', async () => {
  await importInSettings(await exportFromSettings());

  expect(await screen.findByText('1 session was added.')).toBeOnTheScreen();
});

test('warns about a truncated archive', async () => {
  await importInSettings((await exportFromSettings()).slice(0, -200));

  expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
});

test('rejects a file that is not an archive', async () => {
  await importInSettings('time,lat,lon');

  expect(await screen.findByText(/not a Luffline archive/)).toBeOnTheScreen();
});
