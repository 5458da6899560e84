import type { AppStatePort } from './appState';
import type { AudioPort } from './audio';
import type { BackgroundPort } from './background';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { FilesPort } from './files';
import type { HapticsPort } from './haptics';
import type { IdGenerator } from './ids';
import type { KeepAwakePort } from './keepAwake';
import type { LocationPort } from './location';
import type { MapComponent } from './map';
import type { MotionPort } from './motion';
import type { NetworkPort } from './network';
import type { NotificationsPort } from './notifications';
import type { PagerComponent } from './pager';
import type { PdfPort } from './pdf';
import type { PermissionsPort } from './permissions';
import type { SocketPort } from './socket';
import type { SqliteClient } from './sqlite';
import type { KeyValueStorage } from './storage';
import type { WatchTransport } from './watch';

/** Everything that an entry point passes to the app. */
export interface Ports {
  /** The server's base URL, or null in a build that has no server. */
  apiUrl: string | null;
  appState: AppStatePort;
  audio: AudioPort;
  background: BackgroundPort;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  files: FilesPort;
  haptics: HapticsPort;
  ids: IdGenerator;
  keepAwake: KeepAwakePort;
  location: LocationPort;
  /** Null in a build that has no Google Maps key. */
  MapView: MapComponent | null;
  motion: MotionPort;
  network: NetworkPort;
  notifications: NotificationsPort;
  openSqlite: () => Promise<SqliteClient>;
  PagerView: PagerComponent;
  pdf: PdfPort;
  permissions: PermissionsPort;
  preferenceStorage: KeyValueStorage;
  sockets: SocketPort;
  tokenStorage: KeyValueStorage;
  watch: WatchTransport;
}
