import { router } from 'expo-router';

export const RACE_EDITOR_PANELS = ['times', 'marks', 'line'] as const;
export type RaceEditorPanel = (typeof RACE_EDITOR_PANELS)[number];

export function openRaceEditor(sessionId: string, raceId: string, panel: RaceEditorPanel): void {
  router.navigate(`/sessions/${sessionId}/races/${raceId}?panel=${panel}`);
}

export function openRaces(sessionId: string): void {
  router.navigate(`/sessions/${sessionId}/races`);
}
