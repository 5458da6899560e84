import { useStore } from 'zustand';

import type { ProFeature } from '@/store/upgradeStore';

import { useServices } from './useServices';

export function useIsPro(): boolean {
  return useStore(useServices().account.entitlement.store, (state) => state.isPro);
}

/** Do not call the result while another sheet is open. */
export function useOpenUpgradeSheet(): (feature: ProFeature) => void {
  const { upgradeStore } = useServices().account;
  return (feature) => upgradeStore.setState({ feature });
}
