import { requireBoth } from '@luffline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useComparedSessions, useSharedFleet } from './useComparedSessions';

/** Opens the fleet replay of two sessions, or Compare if they were not sailed together. */
export function CompareReplayRedirect(): ReactElement {
  const { t, ...params } = useLocalSearchParams<{ t?: string }>();
  const fleetParams = useSharedFleet(requireBoth(useComparedSessions()));
  return fleetParams ? (
    <Redirect
      href={{ pathname: '/sessions/[sessionId]/fleet/replay', params: { ...fleetParams, t } }}
    />
  ) : (
    <Redirect href={{ pathname: '/compare', params }} />
  );
}
