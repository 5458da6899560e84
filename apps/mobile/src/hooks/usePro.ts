import { useStore } from 'zustand';

import type { ProFeature } from '@/store/upgradeStore';

import { useServices } from './useServices';

export function useIsPro(): boolean {
  return useStore(useServices().account.entitlement.store, (state) => state.isPro);
}

/** Do not call the returned function while another sheet is open: iOS presents one at a time. */
export function useOpenUpgradeSheet(): (feature: ProFeature) => void {
  const { upgradeStore } = useServices().account;
  return (feature) => upgradeStore.setState({ feature });
}
