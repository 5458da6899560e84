import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useRecorderState } from '@/hooks/useRecording';
import { useSession } from '@/hooks/useSession';

import { openSummary } from '../navigation';
import { LiveSession } from './LiveSession';

/** Shows the session in progress, and opens its summary when the phone or a watch stops it. */
export function LiveScreen(): ReactElement | null {
  const activeSessionId = useRecorderState((state) => state.sessionId);
  const [displayedSessionId, setDisplayedSessionId] = useState(activeSessionId ?? '');
  if (activeSessionId && activeSessionId !== displayedSessionId)
    setDisplayedSessionId(activeSessionId);
  const session = useSession(displayedSessionId);
  const storedSessionId = session?.id;

  useFocusEffect(
    useCallback(() => {
      if (activeSessionId) return;
      // Start Timer may be below this screen, and Back from the summary must not lead to it.
      router.dismissTo('/');
      if (storedSessionId) openSummary(storedSessionId);
    }, [activeSessionId, storedSessionId]),
  );

  return activeSessionId && session ? <LiveSession session={session} /> : null;
}
