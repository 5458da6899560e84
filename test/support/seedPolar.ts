import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import type { PolarDraft } from '@/services/polars/polarLibrary';

import type { TestPhone } from './launchTestPhone';

/** Adds an active polar to the boat, by default the simulator's. Returns its id. */
export function seedPolar(
  { services }: TestPhone,
  boatId: string,
  draft: Partial<PolarDraft> = {},
) {
  const defaults = { ...SIMULATOR_POLAR, boatId, name: 'Class polar' };
  services.polars.library.savePolar({ ...defaults, source: 'manual', ...draft });
  return services.repositories.polars.findActivePolar(boatId)!.id;
}
