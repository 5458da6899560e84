import type { WatchAction } from '@luffline/protocol';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { MetricValue } from '@/components/MetricValue';
import { ReadingCell } from '@/widgets/ReadingCell';

import type { FakeWatch } from '../standIns/watch';
import type { WatchDisplay } from '../standIns/watch/WatchDisplay';

const STATUS_LABELS = {
  connecting: 'Connecting…',
  unreachable: 'Phone not reachable',
  incompatible: 'Update needed',
  idle: 'Not recording',
  waitingForGps: 'Waiting for GPS',
  recording: 'Recording',
  paused: 'Paused',
};

const ERROR_MESSAGES = {
  phoneInBackground: 'Unlock your phone and open Luffline, then try again.',
  noBoat: 'Add a boat in Luffline on your phone first.',
  locationUnavailable: 'Open Luffline on your phone and allow precise location.',
  failed: 'Your phone did not confirm that. Open Luffline on it and try again.',
};

const ACTION_LABELS: Record<WatchAction, string> = {
  startSession: 'Start session',
  pauseSession: 'Pause',
  resumeSession: 'Resume',
  stopSession: 'Stop session',
  startTimer: 'Start timer',
  syncTimer: 'Sync',
  stopTimer: 'Stop timer',
  recallStart: 'Recall',
  finishRace: 'Finish race',
};

const SESSION_ACTIONS: Record<WatchDisplay['recording'], WatchAction[]> = {
  idle: ['startSession'],
  waitingForGps: ['pauseSession', 'stopSession'],
  recording: ['pauseSession', 'stopSession'],
  paused: ['resumeSession', 'stopSession'],
};

function listTimerActions({ isTimerRunning, canSyncTimer }: WatchDisplay): WatchAction[] {
  if (!isTimerRunning) return ['startTimer'];
  return canSyncTimer ? ['syncTimer', 'stopTimer'] : ['stopTimer'];
}

interface WatchScreenProps {
  watch: FakeWatch;
  display: WatchDisplay;
}

/** All the pages of the watch apps on one card. */
export function WatchScreen({ watch, display }: WatchScreenProps): ReactElement {
  const { connection, recording, commandError, line, speedSymbol } = display;

  function renderButtons(actions: WatchAction[]): ReactElement {
    return (
      <Grid columnCount={actions.length}>
        {actions.map((action) => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            isDisabled={connection !== 'connected' || display.isCommandPending}
            onPress={() => watch.issueCommand(action)}
          />
        ))}
      </Grid>
    );
  }

  return (
    <Card
      icon="watch-outline"
      title={STATUS_LABELS[connection === 'connected' ? recording : connection]}
    >
      {commandError && (
        <Banner tone="warning" message={ERROR_MESSAGES[commandError]}>
          <Button label="OK" variant="secondary" onPress={watch.dismissCommandError} />
        </Banner>
      )}
      <Grid columnCount={3}>
        <ReadingCell label="Session" text={display.elapsedText} />
        <ReadingCell label={`SOG (${speedSymbol})`} text={display.sogText} />
        <ReadingCell label={`VMG (${speedSymbol})`} text={display.vmgText} />
      </Grid>
      {renderButtons(SESSION_ACTIONS[recording])}
      <MetricValue text={display.countdownText} size={48} align="center" />
      {line && (
        <Grid columnCount={2}>
          <ReadingCell
            label={line.isOver ? 'Over' : 'To line'}
            unit="metres"
            text={line.distanceText}
          />
          <ReadingCell
            label={line.isLate ? 'Late' : 'To burn'}
            unit="seconds"
            text={line.timeToBurnText}
          />
        </Grid>
      )}
      {renderButtons(listTimerActions(display))}
      {display.canRecallStart && renderButtons(['recallStart'])}
      {display.canFinishRace && renderButtons(['finishRace'])}
    </Card>
  );
}
