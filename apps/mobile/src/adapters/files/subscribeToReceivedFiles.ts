import { CachesDirectoryPath, copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { addEventListener, clearInitialURL, getInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { isReceivedFileUrl, SHARE_SHEET_URL, type PickedFile } from '@/ports/files';
import type { Unsubscribe } from '@/ports/subscription';

import { openLocalFile } from './openLocalFile';

/** A `content:` URL often ends in a row id, which is not a name. */
function getFileName(url: string): string {
  return /[^/:]+\.\w+$/.exec(decodeURIComponent(url.split('?')[0]))?.[0] ?? '';
}

async function cacheFile(url: string): Promise<PickedFile> {
  const path = `${CachesDirectoryPath}/${randomUUID()}`;
  // iOS leaves a copy in the app's Inbox for ever. On Android, `stat` rejects a `content:` URL.
  if (Platform.OS === 'ios') await moveFile(decodeURIComponent(url), path);
  else await copyFile(url, path);
  return openLocalFile(getFileName(url), path);
}

function takeSharedUrls(): string[] {
  const urls = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return urls;
}

async function loadFiles(url: string): Promise<PickedFile[]> {
  if (Platform.OS === 'ios') return url.startsWith('file:') ? [await cacheFile(url)] : [];
  const urls = url.startsWith(SHARE_SHEET_URL) ? takeSharedUrls() : [url];
  // A `file:` URL from another Android app could name this app's private files.
  return Promise.all(urls.filter((fileUrl) => fileUrl.startsWith('content:')).map(cacheFile));
}

/** Reads the launch URL from where expo-router does. */
async function getLaunchUrl(): Promise<string | null> {
  if (Platform.OS === 'ios') return getLinkingURL();
  // A share that restores a killed app from Recents leaves its files, but no URL.
  return getSharedPayloads().length > 0 ? SHARE_SHEET_URL : getInitialURL();
}

export function subscribeToReceivedFiles(
  listener: (files: Promise<PickedFile[]>) => void,
): Unsubscribe {
  function handleUrl(url: string | null): void {
    if (!url || !isReceivedFileUrl(url)) return;
    // iOS keeps every URL as the launch URL, which a reconnected scene would then receive again.
    if (Platform.OS === 'ios') clearInitialURL();
    listener(loadFiles(url));
  }

  void getLaunchUrl().then(handleUrl);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
