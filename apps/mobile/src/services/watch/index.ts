import type { ServiceContext } from '../context';
import type { RecordingServices } from '../recording';
import type { StartServices } from '../start';
import { executeCommand } from './executeCommand';
import { getPhoneState } from './phoneState';
import { launchWatchMirror } from './watchMirror';

interface WatchDependencies extends Pick<ServiceContext, 'ports'> {
  recording: RecordingServices;
  start: StartServices;
}

export function launchWatchServices({ ports, recording, start }: WatchDependencies): void {
  const { publishState } = launchWatchMirror({
    ports,
    getPhoneState: () => getPhoneState(recording, start),
    executeCommand: (command) => executeCommand(command, recording, start),
  });

  // Fixes and native ticks update these stores, also while timeouts do not fire.
  recording.recorder.store.subscribe(publishState);
  recording.liveStore.subscribe(publishState);
  start.timer.store.subscribe(publishState);
}
