import { account } from './account';
import { api } from './api';
import { archive } from './archive';
import { boats } from './boats';
import { charts } from './charts';
import { coach } from './coach';
import { common } from './common';
import { compare } from './compare';
import { debrief } from './debrief';
import { fleet } from './fleet';
import { home } from './home';
import { trackImport } from './import';
import { live } from './live';
import { metrics } from './metrics';
import { notes } from './notes';
import { onboarding } from './onboarding';
import { polars } from './polars';
import { pro } from './pro';
import { progress } from './progress';
import { races } from './races';
import { replay } from './replay';
import { sessions } from './sessions';
import { settings } from './settings';
import { start } from './start';
import { summary } from './summary';
import { trackFiles } from './trackFiles';
import { weather } from './weather';

/** Every text that a sailor sees, in British English. */
export const en = {
  account,
  api,
  archive,
  boats,
  charts,
  coach,
  common,
  compare,
  debrief,
  fleet,
  home,
  import: trackImport,
  live,
  metrics,
  notes,
  onboarding,
  polars,
  pro,
  progress,
  races,
  replay,
  sessions,
  settings,
  start,
  summary,
  trackFiles,
  weather,
};
