import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';
import type { Session } from '@/database/schema';
import { useForegroundGps, useRecorderState } from '@/hooks/useRecording';
import { useSession } from '@/hooks/useSession';
import { useSessionReport } from '@/hooks/useSessionAnalysis';

import { ExactWindSwitch } from './ExactWindSwitch';
import { WindEntry } from './WindEntry';

/** Runs GPS, because Fetch Automatically needs the boat's position. */
function LiveWindEntry({ sessionId }: { sessionId: string | null }): ReactElement {
  useForegroundGps();
  return <WindEntry sessionId={sessionId} scope={sessionId === null ? 'preset' : 'recording'} />;
}

function FinishedWindEntry({ session }: { session: Session }): ReactElement {
  const report = useSessionReport(session);
  // An estimate that the analysis applies follows the tacks, and other screens show its mean.
  const estimatedWind = report?.wind?.source === 'estimated' ? report.wind : null;
  return (
    <WindEntry
      sessionId={session.id}
      scope="finished"
      defaultReading={estimatedWind}
      estimatedTwdDeg={estimatedWind?.twdDeg ?? report?.estimatedTwdDeg}
    >
      <ExactWindSwitch session={session} windSource={report?.wind?.source} />
    </WindEntry>
  );
}

/** Without a `sessionId` parameter it edits the recording's wind, or else the preset wind. */
export function WindEntryScreen(): ReactElement {
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  const recordingSessionId = useRecorderState((state) => state.sessionId);
  const session = useSession(sessionId);

  if (sessionId === '' || sessionId === recordingSessionId) {
    return <LiveWindEntry sessionId={recordingSessionId} />;
  }
  return session ? <FinishedWindEntry session={session} /> : <NotFound />;
}
