import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';

/** Whether the calling screen is shown above the tab bar. */
export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
