import type { ServiceContext } from '../context';
import { createAnalyzer, type Analyzer } from './analyzer';
import { createGpxTransfer, type GpxTransfer } from './gpxTransfer';
import { launchProcessor, type Processor } from './processor';
import { launchPurge } from './purge';

export interface SessionServices {
  analyzer: Analyzer;
  processor: Processor;
  gpx: GpxTransfer;
}

export function launchSessionServices(
  context: Pick<ServiceContext, 'ports' | 'repositories' | 'databaseStore'>,
): SessionServices {
  launchPurge(context);
  const analyzer = createAnalyzer(context.repositories);
  return {
    analyzer,
    processor: launchProcessor({ ...context, analyzer }),
    gpx: createGpxTransfer(context),
  };
}
