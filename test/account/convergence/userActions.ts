import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { NORTHERLY_WIND } from '@test/support/buildTrack';
import type { TestPhone } from '@test/support/launchTestPhone';
import { seedBoat } from '@test/support/seedPhone';

import { buildStraightTrack } from '../syncPhones';

/** What the users did, to check the phones against. */
export interface History {
  /** The track of every session as it was first stored, as JSON. */
  tracksBySessionId: Map<string, string>;
  deletedSessionIds: Set<string>;
}

interface ActionContext {
  phone: TestPhone;
  history: History;
  /** Unique in a run. It becomes the new name or value. */
  stepIndex: number;
  /** Selects among the candidates of the action. */
  targetIndex: number;
}

/** Returns the actions that the phone's current data allows, on the entities at `targetIndex`. */
export function listUserActions({ phone, history, stepIndex, targetIndex }: ActionContext) {
  const { repositories, ports } = phone.services;
  const { boats, polars, sessions, tracks, windRecords } = repositories;
  const selectTarget = <Row>(rows: Row[]) => rows.at(targetIndex % rows.length);
  const name = `Name ${stepIndex}`;
  const boat = selectTarget(boats.listBoats());
  const polar = boat && selectTarget(polars.listPolars(boat.id));
  const session = selectTarget(sessions.listSessions());
  const deletedSession = selectTarget(sessions.listDeletedSessions());
  const windRecord = session && selectTarget(windRecords.listRecords(session.id));
  const unusedBoat = selectTarget(
    boats.listBoats().filter(({ id }) => {
      const { activeCount, deletedCount } = boats.countSessions(id);
      return activeCount + deletedCount === 0;
    }),
  );

  function addPolar(boatId: string) {
    polars.savePolar({ ...DEFAULT_PAYLOADS.polar, id: ports.ids.createId(), boatId, name });
  }

  function addSession(boatId: string) {
    // Every fifth track spans two chunks.
    const trackPoints = buildStraightTrack(stepIndex % 5 === 0 ? 3700 : 20, stepIndex);
    const sessionId = phone.services.sessions.library.createSession({ name, boatId, trackPoints });
    history.tracksBySessionId.set(sessionId, JSON.stringify(tracks.listPoints(sessionId)));
  }

  function deleteSession(sessionId: string) {
    sessions.deleteSession(sessionId, ports.clock.getTimeMs());
    history.deletedSessionIds.add(sessionId);
  }

  function addWindRecord(sessionId: string) {
    const [wind] = NORTHERLY_WIND;
    windRecords.saveRecord({ ...wind, t: wind.t + stepIndex, id: ports.ids.createId(), sessionId });
  }

  return [
    () => seedBoat(phone, { name }),
    boat && (() => boats.updateBoat(boat.id, { name })),
    unusedBoat && (() => boats.deleteBoat(unusedBoat.id)),
    boat && (() => addPolar(boat.id)),
    polar && (() => polars.savePolar({ ...polar, name })),
    polar && (() => polars.deletePolar(polar.id)),
    boat && (() => addSession(boat.id)),
    session && (() => sessions.updateSession(session.id, { name })),
    session && boat && (() => sessions.updateSession(session.id, { boatId: boat.id })),
    session && (() => deleteSession(session.id)),
    deletedSession && (() => sessions.restoreSession(deletedSession.id)),
    deletedSession && (() => sessions.purgeSession(deletedSession.id)),
    session && (() => addWindRecord(session.id)),
    windRecord && (() => windRecords.saveRecord({ ...windRecord, twdDeg: stepIndex })),
    windRecord && (() => windRecords.deleteRecord(windRecord)),
  ].filter((action) => action !== undefined);
}
