import * as FileSystem from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { redirectSystemPath } from '../../../app/+native-intent';
import { createFilesAdapter } from '.';

const mockDisk = new Map<string, Buffer>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const stripScheme = (path) => path.replace('file://', '');
  const readBuffer = (path) => mockDisk.get(stripScheme(path));
  return {
    CachesDirectoryPath: '/cache',
    stat: async (path) => ({ size: readBuffer(path).length }),
    read: async (path, length, position) =>
      readBuffer(path).toString('base64', position, position + length),
    writeFile: async (path, text) => mockDisk.set(path, Buffer.from(text)),
    appendFile: jest.fn(async (path, text, encoding) =>
      mockDisk.set(path, Buffer.concat([readBuffer(path), Buffer.from(text, encoding)])),
    ),
    copyFile: async (source, target) => mockDisk.set(target, readBuffer(source)),
    moveFile: async (source, target) =>
      mockDisk.set(target, readBuffer(source)).delete(stripScheme(source)),
    unlink: async (path) => mockDisk.delete(path),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));

const files = createFilesAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Sharing.getSharedPayloads).mockReturnValue([]);
  mockDisk.clear();
});

async function readFiles(pickedFiles) {
  const readText = async (file) => Buffer.from(await file.readBytes()).toString();
  return Promise.all(pickedFiles.map(async (file) => [file.name, await readText(file)]));
}

test('reads a picked file that is longer than one native read', async () => {
  const text = 'abc'.repeat(500_000);
  mockDisk.set('/cache/race 1.gpx', Buffer.from(text));
  const assets = [{ name: 'race 1.gpx', uri: 'file:///cache/race%201.gpx' }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets });

  expect(await readFiles(await files.pickFiles())).toEqual([['race 1.gpx', text]]);
});

describe('shareFile', () => {
  const FILE = { name: 'Råce.csv', mimeType: 'text/csv', parts: ['å,', Uint8Array.of(98)] };

  test('shares the concatenated parts', async () => {
    await files.shareFile(FILE);

    expect(mockDisk.get('/cache/Råce.csv').toString()).toBe('å,b');
    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/R%C3%A5ce.csv', {
      mimeType: 'text/csv',
      dialogTitle: 'Råce.csv',
    });
  });

  test('deletes the partial file after a failed write', async () => {
    jest.mocked(FileSystem.appendFile).mockRejectedValueOnce(new Error('No space left'));

    await expect(files.shareFile(FILE)).rejects.toThrow('No space left');
    expect(mockDisk.size).toBe(0);
  });

  test('shares nothing after an abort', async () => {
    const controller = new AbortController();
    controller.abort();

    await files.shareFile(FILE, controller.signal);

    expect(Sharing.shareAsync).not.toHaveBeenCalled();
    expect(mockDisk.size).toBe(0);
  });
});

describe('received files', () => {
  function waitForFiles(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    return new Promise((resolve) => files.subscribeToReceivedFiles(resolve)).then(readFiles);
  }

  test('moves the file that launched the app out of the iOS Inbox', async () => {
    mockDisk.set('/Documents/Inbox/race 1.vkx', Buffer.from('log'));
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce('file:///Documents/Inbox/race%201.vkx');

    expect(await waitForFiles('ios')).toEqual([['race 1.vkx', 'log']]);
    expect(mockDisk.has('/Documents/Inbox/race 1.vkx')).toBe(false);
  });

  test('clears the iOS launch URL after a file arrives while the app runs', async () => {
    mockDisk.set('/Documents/Inbox/race.vkx', Buffer.from('log'));
    const receivedFiles = waitForFiles('ios');

    const [[, emitUrl]] = jest.mocked(Linking.addEventListener).mock.calls;
    emitUrl({ url: 'file:///Documents/Inbox/race.vkx' });

    expect(await receivedFiles).toEqual([['race.vkx', 'log']]);
    expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
  });

  test('reads an unnamed content URL that arrives while the app runs', async () => {
    mockDisk.set('content://mail/attachments/17', Buffer.from('log'));
    const receivedFiles = waitForFiles('android');

    const [[, emitUrl]] = jest.mocked(Linking.addEventListener).mock.calls;
    emitUrl({ url: 'content://mail/attachments/17' });

    expect(await receivedFiles).toEqual([['', 'log']]);
  });

  test('reads only the content URLs from the Android share sheet', async () => {
    mockDisk.set('content://files/primary%3Aa.fit', Buffer.from('log'));
    jest
      .mocked(Sharing.getSharedPayloads)
      .mockReturnValue([
        { value: 'content://files/primary%3Aa.fit' },
        { value: 'file:///data/a.db' },
      ]);

    expect(await waitForFiles('android')).toEqual([['a.fit', 'log']]);
  });

  test('reads a share that reached Android before JavaScript started', async () => {
    mockDisk.set('content://files/a.fit', Buffer.from('log'));
    jest.mocked(Sharing.getSharedPayloads).mockReturnValue([{ value: 'content://files/a.fit' }]);

    expect(await waitForFiles('android')).toEqual([['a.fit', 'log']]);
  });

  test.each([
    ['file:///Documents/Inbox/race.gpx', true, '/'],
    ['content://mail/attachments/17', false, null],
    ['luffline://expo-sharing', false, null],
    ['luffline://timer', true, 'luffline://timer'],
  ])('the router receives %s with initial %s as %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });
});
