import type { Ports } from '@/ports';
import type { PagerComponent } from '@/ports/views';

import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import {
  createFakeAppState,
  createFakeNetwork,
  type FakeAppState,
  type FakeNetwork,
} from './deviceStatus';
import { createFakeFiles, createFakePdf, type FakeFiles, type FakePdf } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import {
  createFakeBackground,
  createFakeLocation,
  createFakeMotion,
  type FakeBackground,
  type FakeLocation,
  type FakeMotion,
} from './sensors';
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

/** Renders only the current page, and needs no React Native runtime. */
const SinglePagePager: PagerComponent = ({ children, pageIndex }) => children[pageIndex];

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
