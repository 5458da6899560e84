import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useEntitlement } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { UpgradeSheet } from './upgrade/UpgradeSheet';

/** Hosts the upgrade sheet, and opens sign-in after a 401. */
export function AccountPrompts(): ReactElement | null {
  const { credentials, upgradeStore } = useServices().account;
  const { feature } = useStore(upgradeStore);
  const { isSignInDue } = useStore(credentials.store);
  const { isLeased } = useEntitlement();
  // The upgrade sheet offers sign-in itself.
  const shouldOpenSignIn = isSignInDue && !isLeased && feature === null;

  useEffect(() => {
    if (!shouldOpenSignIn) return;
    credentials.store.setState({ isSignInDue: false });
    router.navigate('/sign-in');
  }, [shouldOpenSignIn, credentials]);

  if (feature === null) return null;
  return (
    <UpgradeSheet feature={feature} onClose={() => upgradeStore.setState({ feature: null })} />
  );
}
