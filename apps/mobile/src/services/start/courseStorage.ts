import type { CourseInput, SessionDetails } from '@luffline/core';

import type { ReadOnlyRepositories } from '@/database/repositories';

import type { ServiceContext } from '../context';
import { convertToStartLine, findStartLine, saveStartLine } from './storedLines';

export type CourseRepositories = Pick<
  ReadOnlyRepositories,
  'dismissedRaces' | 'markCorrections' | 'periodCorrections' | 'races' | 'startLines'
>;

/** Returns a session's recorded races and lines, and the sailor's corrections. */
export function loadCourseInput(
  repositories: CourseRepositories,
  sessionId: string,
): Required<CourseInput> {
  const { dismissedRaces, markCorrections, periodCorrections, races, startLines } = repositories;
  return {
    races: races
      .listRecords(sessionId)
      .map((race) => ({ ...race, line: findStartLine(repositories, sessionId, race) })),
    startLines: startLines
      .listRecords(sessionId)
      .map((row) => ({ t: row.t, ...convertToStartLine(row) })),
    dismissedRaces: dismissedRaces.listRecords(sessionId),
    markCorrections: markCorrections.listRecords(sessionId),
    periodCorrections: periodCorrections.listRecords(sessionId),
  };
}

/** Adds everything in `input` to a session, under new ids. */
export function saveCourseInput(
  { ports: { ids }, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
  input: Partial<Pick<SessionDetails, keyof CourseInput>>,
): void {
  const { dismissedRaces, markCorrections, periodCorrections, races } = repositories;
  const createKey = (): { id: string; sessionId: string } => ({ id: ids.createId(), sessionId });

  repositories.runTransaction(() => {
    for (const { gunT, finishT, sequenceStartT, line } of input.races ?? []) {
      const lineKey = createKey();
      if (line) saveStartLine(repositories, { ...lineKey, t: gunT }, line);
      const startLineId = line && lineKey.id;
      races.saveRecord({ ...createKey(), gunT, finishT, sequenceStartT, startLineId });
    }
    for (const line of input.startLines ?? []) {
      saveStartLine(repositories, { ...createKey(), t: line.t }, line);
    }
    for (const range of input.dismissedRaces ?? []) {
      dismissedRaces.saveRecord({ ...range, ...createKey() });
    }
    for (const correction of input.markCorrections ?? []) {
      markCorrections.saveRecord({ ...correction, ...createKey() });
    }
    for (const correction of input.periodCorrections ?? []) {
      periodCorrections.saveRecord({ ...correction, ...createKey() });
    }
  });
}
