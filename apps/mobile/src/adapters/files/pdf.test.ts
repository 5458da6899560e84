import { createFakeFiles, readSharedFile } from '@luffline/dev/standIns/files';

import { createPdfAdapter } from './pdf';

const mockDisk = new Map<string, Buffer>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async (path) => ({ size: mockDisk.get(path).length }),
  read: async (path) => mockDisk.get(path).toString('base64'),
  unlink: async (path) => mockDisk.delete(path),
}));
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html, width, height }) => {
    mockDisk.set('file:///my cache/1.pdf', Buffer.from(`${html} on ${width}x${height}`));
    return { uri: 'file:///my%20cache/1.pdf' };
  },
}));

async function sharePage() {
  const files = createFakeFiles();
  await createPdfAdapter(files).sharePdf({ name: 'Sunday.pdf', html: 'page' });
  return files.sharedFiles[0];
}

test('shares a PDF under the given name', async () => {
  expect(await sharePage()).toMatchObject({ name: 'Sunday.pdf', mimeType: 'application/pdf' });
});

test('prints on A4', async () => {
  expect(Buffer.from(readSharedFile(await sharePage())).toString()).toBe('page on 595x842');
});

test('deletes the temporary file', async () => {
  await sharePage();

  expect(mockDisk.size).toBe(0);
});
