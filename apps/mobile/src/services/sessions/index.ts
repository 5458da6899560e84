import type { ServiceContext } from '../context';
import { createAnalyzer, type Analyzer } from './analyzer';
import { createNotesService, type NotesService } from './notesService';
import { launchProcessor, type Processor } from './processor';
import { launchPurge } from './purge';
import { createSessionExporter, type SessionExporter } from './sessionExport';
import { createSessionLibrary, type SessionLibrary } from './sessionLibrary';

export interface SessionServices {
  analyzer: Analyzer;
  processor: Processor;
  library: SessionLibrary;
  notes: NotesService;
  exporter: SessionExporter;
}

export function launchSessionServices(
  context: Pick<ServiceContext, 'ports' | 'repositories' | 'databaseStore' | 'i18n'>,
): SessionServices {
  launchPurge(context);
  const analyzer = createAnalyzer(context.repositories, context.ports.clock);
  return {
    analyzer,
    processor: launchProcessor({ ...context, analyzer }),
    library: createSessionLibrary(context),
    notes: createNotesService(context),
    exporter: createSessionExporter({ ...context, analyzer }),
  };
}
