import { createChangeLog } from '@/database/changeLog';
import { openDatabase } from '@/database/openDatabase';
import { createRepositories } from '@/database/repositories';
import { createTransactionRunner } from '@/database/transactions';
import { createI18n } from '@/i18n/createI18n';
import type { Ports } from '@/ports';
import { createDatabaseStore } from '@/store/databaseStore';
import { createSettingsStore } from '@/store/settingsStore';
import { createToastStore } from '@/store/toastStore';

import { launchAccountServices, type AccountServices } from './account';
import { createArchiveService, type ArchiveService } from './archive';
import { createBoatService, type BoatService } from './boats/boatService';
import { launchCoachServices, type CoachServices } from './coach';
import type { ServiceContext } from './context';
import { createFleetService, type FleetService } from './fleet/fleetService';
import { createImporter, type Importer } from './import/importer';
import { createPolarServices, type PolarServices } from './polars';
import { launchRecordingServices, type RecordingServices } from './recording';
import { launchSessionServices, type SessionServices } from './sessions';
import { launchCompactor, type Compactor } from './sessions/compactor';
import { launchStartServices, type StartServices } from './start';
import { launchTacticsServices, type TacticsServices } from './tactics';
import { launchWatchServices } from './watch';
import { launchWeatherServices, type WeatherServices } from './weather';

export interface Services extends ServiceContext {
  account: AccountServices;
  archive: ArchiveService;
  boats: BoatService;
  coach: CoachServices;
  compactor: Compactor;
  fleet: FleetService;
  importer: Importer;
  polars: PolarServices;
  recording: RecordingServices;
  sessions: SessionServices;
  start: StartServices;
  tactics: TacticsServices;
  weather: WeatherServices;
}

async function createServiceContext(ports: Ports): Promise<ServiceContext> {
  const client = await ports.openSqlite();
  const database = await openDatabase(client);
  const databaseStore = createDatabaseStore();
  return {
    ports,
    repositories: createRepositories({
      client,
      database,
      runTransaction: createTransactionRunner(database, databaseStore.getState().countCommit),
      changeLog: createChangeLog(database, ports.clock),
      ids: ports.ids,
    }),
    i18n: await createI18n(),
    databaseStore,
    settingsStore: await createSettingsStore(ports),
    toastStore: createToastStore(),
  };
}

/**
 * Opens the database and starts every service. Services live as long as the process, whether or
 * not a screen is mounted, and each resumes the work that the previous process left.
 */
export async function launchServices(ports: Ports): Promise<Services> {
  const context = await createServiceContext(ports);
  const boats = createBoatService(context);
  const sessions = launchSessionServices(context);
  const fleet = createFleetService(context.repositories, context.ports.clock);
  const importer = createImporter({ ...context, boats, sessions });
  const archive = createArchiveService(context);
  const polars = createPolarServices(context);
  const account = await launchAccountServices(context);
  const weather = await launchWeatherServices({ ...context, account });
  const coach = launchCoachServices({ ...context, account, sessions });
  const recording = await launchRecordingServices({ ...context, account, boats, weather });
  const start = await launchStartServices({ ...context, account, recording });
  const tactics = await launchTacticsServices({ ...context, recording });
  const compactor = launchCompactor({ ...context, start });
  launchWatchServices({ ...context, account, recording, start });
  return {
    ...context,
    account,
    archive,
    boats,
    coach,
    compactor,
    fleet,
    importer,
    polars,
    recording,
    sessions,
    start,
    tactics,
    weather,
  };
}

/** Returns the running services, and launches them again only after a failure. */
export type Launcher = () => Promise<Services>;

/** Launches immediately, because the system can start the process without mounting a screen. */
export function createLauncher(ports: Ports): Launcher {
  let launch: Promise<Services> | null = startLaunch();

  function startLaunch(): Promise<Services> {
    const attempt = launchServices(ports);
    attempt.catch((error: unknown) => {
      launch = null;
      ports.crashReporter.reportError(error, 'launchServices');
    });
    return attempt;
  }

  return () => (launch ??= startLaunch());
}
