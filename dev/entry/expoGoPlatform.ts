import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createAppStateAdapter, createNetworkAdapter } from '@/adapters/deviceStatus';
import { createHapticsAdapter } from '@/adapters/haptics';
import { createKeepAwakeAdapter } from '@/adapters/keepAwake';
import { createNotificationsAdapter } from '@/adapters/notifications';
import { PagerAdapter } from '@/adapters/pager';
import { createPermissionsAdapter } from '@/adapters/permissions';
import { createTokenStorageAdapter } from '@/adapters/storage';
import type { Ports } from '@/ports';
import type { PdfDocument } from '@/ports/files';

import type { StandIns } from '../standIns';
import { readSharedFile, type SharedFile } from '../standIns/files';
import { createDevFiles } from './devFiles';

export { openDeviceSqlite as openSqlite } from '@/adapters/storage';

/** A4 in points, at a fixed text size, as in the PDF adapter. */
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };

async function openShareSheet(sharedFile: SharedFile): Promise<void> {
  const file = new File(Paths.cache, sharedFile.name);
  file.create({ overwrite: true });
  file.write(readSharedFile(sharedFile));
  await shareAsync(file.uri, { mimeType: sharedFile.mimeType, dialogTitle: sharedFile.name });
}

async function sharePdf({ name, html }: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: name });
}

/**
 * Returns the ports that replace their stand-ins on a phone. The simulator drives the clock,
 * location, motion and their permissions. Expo Go has no native code for background execution,
 * billing, Crashlytics, TCP sockets, the watch or react-native-fs, and no key for the map.
 */
export function createPorts(standIns: StandIns): Partial<Ports> {
  const { appState, clock, crashReporter, network, permissions } = standIns;
  // The dev panel also sets these two, so the phone's state is forwarded to their stand-ins.
  createAppStateAdapter().subscribe((isForeground) => appState.setForeground(isForeground));
  createNetworkAdapter().subscribe((isOnline) => network.setOnline(isOnline));
  const { requestNotificationAccess } = createPermissionsAdapter();

  return {
    files: createDevFiles(standIns, openShareSheet),
    haptics: createHapticsAdapter(crashReporter),
    keepAwake: createKeepAwakeAdapter(crashReporter),
    notifications: createNotificationsAdapter(clock),
    PagerView: PagerAdapter,
    pdf: { sharePdf },
    permissions: { ...permissions, requestNotificationAccess },
    tokenStorage: createTokenStorageAdapter(),
  };
}
