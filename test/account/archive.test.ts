import { createMemoryFile, readSharedFile } from '@luffline/dev/standIns/files';

import { setUpTestServer } from '@test/server/setUpTestServer';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { signIn } from '@test/support/setPro';

import { launchPhoneWithSyncedSession, readServerData, syncPhones } from './syncPhones';

const OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

const server = setUpTestServer();

test('an archive that joins an account merges with its newer copy of the session', async () => {
  const { account, phone, sessionId } = await launchPhoneWithSyncedSession(server);
  await phone.services.archive.exportArchive(OPTIONS);
  const file = createMemoryFile('', readSharedFile(phone.standIns.files.sharedFiles[0]));
  server.advanceTime(60_000);
  phone.services.sessions.library.updateSession(sessionId, { name: 'Renamed' });
  await syncPhones(phone);
  const newPhone = await launchTestPhone({ apiUrl: server.url });
  newPhone.clock.advanceBy(60_000);
  await newPhone.services.archive.importArchive(file, OPTIONS);

  await signIn(newPhone, account);
  newPhone.services.account.sync.adoptUnownedData();
  await syncPhones(newPhone, newPhone);

  expect(await readServerData(server, account)).toEqual({
    names: ['Kestrel', 'Renamed'],
    recordCount: 1,
    chunkCount: 1,
  });
});
