import { DAY_MS } from '@luffline/core';

import { DEFAULT_PAYLOADS } from '@test/server/buildChanges';
import { NORTHERLY_WIND } from '@test/support/buildTrack';
import { seedBoat } from '@test/support/seedPhone';

import { buildStraightTrack } from '../syncPhones';
import type { Device } from './events';

/** What the users did, to check the phones against. */
export interface History {
  /** Every session with its track as first stored, as JSON. */
  addedSessions: { id: string; accountId: string; track: string }[];
  /** Every entity that a user deleted, whether or not it was restored. */
  deletedIds: Set<string>;
  /** Every entity that was edited before the phone had measured its clock's error. */
  misdatedIds: Set<string>;
  /** The parent of each polar and wind record. */
  parentIds: Map<string, string>;
  /** By entity id and field, the values that may win. There is one unless a clock was wrong. */
  allowedValues: Map<string, Record<string, unknown[]>>;
}

interface ActionContext {
  device: Device;
  history: History;
  /** Unique in a run, and below 360. It becomes the new name or value. */
  actionNumber: number;
  /** Selects among the candidates of the action. */
  targetIndex: number;
}

/** False between a change of the device's clock and its next complete sync. */
function hasCorrectEditTimes({ phone, account, clockErrorMs }: Device) {
  const { clockOffsetMs } = phone.services.repositories.sync.accounts.getAccount(account.accountId);
  return clockOffsetMs + clockErrorMs === 0;
}

/** Returns the actions that the phone's current data allows, on the entities at `targetIndex`. */
export function listUserActions({ device, history, actionNumber, targetIndex }: ActionContext) {
  const { phone } = device;
  const { repositories, ports } = phone.services;
  const { boats, polars, sessions, tracks, windRecords } = repositories;
  const selectTarget = <Row>(rows: Row[]) => rows.at(targetIndex % rows.length);
  const name = `Name ${actionNumber}`;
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

  /** A correctly dated edit replaces every earlier one, unless a wrong time has been involved. */
  function recordEdit(entityId: string, changes: object) {
    if (!hasCorrectEditTimes(device)) history.misdatedIds.add(entityId);
    const allowedValues = history.allowedValues.get(entityId) ?? {};
    for (const [field, value] of Object.entries(changes)) {
      const earlierValues = history.misdatedIds.has(entityId) ? allowedValues[field] : [];
      allowedValues[field] = [...(earlierValues ?? []), value];
    }
    history.allowedValues.set(entityId, allowedValues);
  }

  function editBoat(changes: object) {
    boats.updateBoat(boat.id, changes);
    recordEdit(boat.id, changes);
  }

  function editSession(changes: object) {
    sessions.updateSession(session.id, changes);
    recordEdit(session.id, changes);
  }

  function savePolar(row) {
    polars.savePolar({ ...row, name });
    history.parentIds.set(row.id, row.boatId);
    recordEdit(row.id, { name });
  }

  function saveWindRecord(row, changes: object) {
    windRecords.saveRecord({ ...row, ...changes });
    history.parentIds.set(row.id, row.sessionId);
    recordEdit(row.id, changes);
  }

  function addWindRecord() {
    const [wind] = NORTHERLY_WIND;
    const row = { ...wind, id: ports.ids.createId(), sessionId: session.id };
    saveWindRecord(row, { t: wind.t + actionNumber });
  }

  function addSession() {
    // Every fifth track spans two chunks.
    const pointCount = actionNumber % 5 === 0 ? 3700 : 20;
    // Each track has its own day, because concurrent ones would be analysed as a fleet.
    const trackPoints = buildStraightTrack(pointCount, actionNumber).map((point) => ({
      ...point,
      t: point.t - actionNumber * DAY_MS,
    }));
    const id = phone.services.sessions.library.createSession({
      name,
      boatId: boat.id,
      trackPoints,
    });
    const track = JSON.stringify(tracks.listPoints(id));
    history.addedSessions.push({ id, accountId: device.account.accountId, track });
    recordEdit(id, { name });
  }

  function recordDeletion({ id }: { id: string }) {
    history.deletedIds.add(id);
    return id;
  }

  function deleteWindRecord() {
    recordDeletion(windRecord);
    windRecords.deleteRecord(windRecord);
  }

  return [
    () => recordEdit(seedBoat(phone, { name }), { name }),
    boat && (() => editBoat({ name })),
    boat && (() => editBoat({ className: name })),
    unusedBoat && (() => boats.deleteBoat(recordDeletion(unusedBoat))),
    boat &&
      (() => savePolar({ ...DEFAULT_PAYLOADS.polar, id: ports.ids.createId(), boatId: boat.id })),
    polar && (() => savePolar(polar)),
    polar && (() => polars.deletePolar(recordDeletion(polar))),
    boat && addSession,
    boat && addSession,
    session && (() => editSession({ name })),
    session && boat.id !== session.boatId && (() => editSession({ boatId: boat.id })),
    session && (() => phone.services.sessions.library.deleteSession(recordDeletion(session))),
    deletedSession && (() => sessions.restoreSession(deletedSession.id)),
    deletedSession && (() => sessions.purgeSession(deletedSession.id)),
    session && addWindRecord,
    windRecord && (() => saveWindRecord(windRecord, { twdDeg: actionNumber })),
    windRecord && (() => saveWindRecord(windRecord, { twsKn: 11 + actionNumber / 100 })),
    windRecord && deleteWindRecord,
  ].filter(Boolean);
}
