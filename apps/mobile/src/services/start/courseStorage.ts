import type { CourseInput, SessionDetails, StartLine } from '@luffline/core';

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

function serializeLine({ pin, boatEnd, isDownwindStart }: StartLine): string {
  return [pin.lat, pin.lon, boatEnd.lat, boatEnd.lon, isDownwindStart].join();
}

/** Adds everything in `input` to a session, under new ids. */
export function saveCourseInput(
  { ports: { ids }, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
  input: Partial<Pick<SessionDetails, keyof CourseInput>>,
): void {
  const { dismissedRaces, markCorrections, periodCorrections, races } = repositories;
  const createKey = (): { id: string; sessionId: string } => ({ id: ids.createId(), sessionId });

  const lineIds = new Map<string, string>();

  function saveLine(line: StartLine, t: number): string {
    const key = createKey();
    saveStartLine(repositories, { ...key, t }, line);
    lineIds.set(serializeLine(line), key.id);
    return key.id;
  }

  repositories.runTransaction(() => {
    for (const line of input.startLines ?? []) saveLine(line, line.t);
    for (const { gunT, finishT, sequenceStartT, line } of input.races ?? []) {
      const startLineId = line && (lineIds.get(serializeLine(line)) ?? saveLine(line, gunT));
      races.saveRecord({ ...createKey(), gunT, finishT, sequenceStartT, startLineId });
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
