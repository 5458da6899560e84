import type { i18n as I18n } from 'i18next';

import type { Repositories } from '@/database/repositories';
import type { Ports } from '@/ports';
import type { DatabaseStore } from '@/store/databaseStore';
import type { SettingsStore } from '@/store/settingsStore';
import type { ToastStore } from '@/store/toastStore';

/** The dependencies that all services share. */
export interface ServiceContext {
  ports: Ports;
  repositories: Repositories;
  i18n: I18n;
  databaseStore: DatabaseStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
}
