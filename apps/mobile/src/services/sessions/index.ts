import type { ServiceContext } from '../context';
import { createAnalyzer, type Analyzer } from './analyzer';
import { createGpxTransfer, type GpxTransfer } from './gpxTransfer';
import { createNotesService, type NotesService } from './notesService';
import { launchProcessor, type Processor } from './processor';
import { launchPurge } from './purge';
import { createSessionLibrary, type SessionLibrary } from './sessionLibrary';

export interface SessionServices {
  analyzer: Analyzer;
  processor: Processor;
  library: SessionLibrary;
  notes: NotesService;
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
    library: createSessionLibrary(context),
    notes: createNotesService(context),
    gpx: createGpxTransfer(context),
  };
}
