import type { AudioPort } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { AppStatePort, NetworkPort } from './deviceStatus';
import type { FilesPort, PdfPort } from './files';
import type { HapticsPort } from './haptics';
import type { IdGenerator } from './ids';
import type { KeepAwakePort } from './keepAwake';
import type { NotificationsPort } from './notifications';
import type { PermissionsPort } from './permissions';
import type { SensorPorts } from './sensors';
import type { SocketPort } from './socket';
import type { KeyValueStorage, SqliteClient } from './storage';
import type { MapComponent, PagerComponent } from './views';
import type { WatchTransport } from './watch';

/** Everything that an entry point passes to the app. */
export interface Ports extends SensorPorts {
  /** The server's base URL, or null in a build that has no server. */
  apiUrl: string | null;
  appState: AppStatePort;
  audio: AudioPort;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  files: FilesPort;
  getFreeDiskByteCount: () => number;
  haptics: HapticsPort;
  ids: IdGenerator;
  keepAwake: KeepAwakePort;
  /** Null in a build that has no Google Maps key. */
  MapView: MapComponent | null;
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
