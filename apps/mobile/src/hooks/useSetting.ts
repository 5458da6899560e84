import { useStore } from 'zustand';

import type { Settings } from '@/store/settingsStore';

import { useServices } from './useServices';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useServices();
  const value = useStore(settingsStore, (settings) => settings[key]);
  return [value, (nextValue) => void settingsStore.setState({ [key]: nextValue })];
}
