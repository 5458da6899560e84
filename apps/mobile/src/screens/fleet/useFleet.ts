import type { FleetTrack } from '@luffline/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReadOnlyRepositories } from '@/database/repositories';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import type { LoadedFleet } from './fleetSelection';

export interface TrackLoad {
  /** Null until every track has loaded. */
  tracks: FleetTrack[] | null;
  /** The loaded fraction. It is a store, so that only the progress bar renders for each boat. */
  progressStore: StoreApi<number>;
}

function loadFleet(
  { boats, fleets, sessions }: ReadOnlyRepositories,
  sessionId: string,
): LoadedFleet | null {
  const fleet = fleets.findFleet(sessionId);
  const report = fleets.findReport(sessionId);
  if (!fleet || !report) return null;
  // A deleted session stays in the report until the fleet has been analysed again.
  const results = report.races.flatMap((race) => race.boats);
  if (results.some((result) => !fleet.sessionIds.includes(result.sessionId))) return null;

  const members = fleet.sessionIds
    .flatMap((id) => sessions.findSession(id) ?? [])
    .map(({ id, name, boatId }) => {
      const boat = boats.findBoat(boatId);
      return { id, boatId, name: boat?.name ?? name, isOwn: boat?.isRival === false };
    });
  const nameEntries = members.map((member) => {
    const sameNameMembers = members.filter(({ name }) => name === member.name);
    const suffix = sameNameMembers.length > 1 ? ` (${sameNameMembers.indexOf(member) + 1})` : '';
    return [member.id, member.name + suffix];
  });
  const boatIds = Object.fromEntries(members.map(({ id, boatId }) => [id, boatId]));
  const ownSessionIds = members.filter(({ isOwn }) => isOwn).map(({ id }) => id);
  return { ...fleet, report, names: Object.fromEntries(nameEntries), boatIds, ownSessionIds };
}

/**
 * Returns the session's fleet, or null without one and while it is analysed. The result keeps its
 * identity across unrelated commits, which would otherwise restart a replay.
 */
export function useFleet(sessionId: string): LoadedFleet | null {
  const fleet = useQuery((repositories) => loadFleet(repositories, sessionId), [sessionId]);
  const cacheKey = JSON.stringify(fleet && { ...fleet, report: null });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision in cacheKey stands for the report
  return useMemo(() => fleet, [cacheKey]);
}

/** Loads the tracks after the screen has rendered, and stops when the screen closes. */
export function useFleetTracks(fleet: LoadedFleet | null): TrackLoad {
  const { loadTracks } = useServices().fleet;
  const [progressStore] = useState(() => createStore(() => 0));
  const controllerRef = useRef<AbortController>(null);
  const key = fleet && [fleet.revision, ...fleet.sessionIds].join();
  useEffect(() => () => controllerRef.current?.abort(), [key]);

  const tracks = useDeferredResult(key, () => {
    controllerRef.current = new AbortController();
    return (
      fleet &&
      loadTracks(fleet, {
        signal: controllerRef.current.signal,
        onProgress: (completedCount, totalCount) =>
          progressStore.setState(completedCount / totalCount),
      })
    );
  });
  return { tracks, progressStore };
}
