import type { Ports } from '@/ports';

import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBackground, type FakeBackground } from './background';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMotion, type FakeMotion } from './motion';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { SinglePagePager } from './pager';
import { createFakePdf, type FakePdf } from './pdf';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeSockets, type FakeSockets } from './sockets';
import { createFakeWatch, type FakeWatch } from './watch';

/** The ports that differ between the dev entry and the tests. */
type HostPorts = Pick<
  Ports,
  'apiUrl' | 'clock' | 'ids' | 'openSqlite' | 'preferenceStorage' | 'tokenStorage'
>;

/** The app's ports, with the controls that tests and the dev panel use. */
export interface StandIns extends Ports {
  appState: FakeAppState;
  audio: FakeAudio;
  background: FakeBackground;
  billing: FakeBilling;
  crashReporter: FakeCrashReporter;
  files: FakeFiles;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
  motion: FakeMotion;
  network: FakeNetwork;
  notifications: FakeNotifications;
  pdf: FakePdf;
  permissions: FakePermissions;
  sockets: FakeSockets;
  watch: FakeWatch;
}

export function createStandIns(hostPorts: HostPorts): StandIns {
  const device = {
    ...hostPorts,
    appState: createFakeAppState(),
    permissions: createFakePermissions(),
  };
  const background = createFakeBackground(device);
  return {
    ...device,
    audio: createFakeAudio(device),
    background,
    billing: createFakeBilling(device),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    getFreeDiskByteCount: () => Infinity,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation({ ...device, background }),
    MapView: null,
    motion: createFakeMotion({ ...device, background }),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    PagerView: SinglePagePager,
    sockets: createFakeSockets(),
    pdf: createFakePdf(),
    watch: createFakeWatch(device),
  };
}
