import { router } from 'expo-router';

export function openSummary(sessionId: string): void {
  router.navigate(`/sessions/${sessionId}`);
}

export function openWindEntry(sessionId: string): void {
  router.navigate({ pathname: '/wind', params: { sessionId } });
}

export function openPolars(boatId: string): void {
  router.navigate(`/boats/${boatId}/polars`);
}

export function openNotes(sessionId: string): void {
  router.navigate(`/sessions/${sessionId}/notes`);
}

export function openInstruments(boatId: string): void {
  router.navigate({ pathname: '/boats/[boatId]/instruments', params: { boatId } });
}

export const RACE_EDITOR_PANELS = ['times', 'marks', 'line'] as const;
export type RaceEditorPanel = (typeof RACE_EDITOR_PANELS)[number];

export function openRaceEditor(sessionId: string, raceId: string, panel: RaceEditorPanel): void {
  router.navigate(`/sessions/${sessionId}/races/${raceId}?panel=${panel}`);
}

export function openRaces(sessionId: string): void {
  router.navigate(`/sessions/${sessionId}/races`);
}
