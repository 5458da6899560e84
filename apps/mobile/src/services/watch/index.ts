import type { ServiceContext } from '../context';
import { executeCommand } from './executeCommand';
import { getPhoneState, type PhoneStateDependencies } from './phoneState';
import { launchWatchMirror } from './watchMirror';

type WatchDependencies = Pick<ServiceContext, 'ports'> & PhoneStateDependencies;

export function launchWatchServices(dependencies: WatchDependencies): void {
  const { ports, recording, start } = dependencies;
  const { publishState } = launchWatchMirror({
    ports,
    getPhoneState: () => getPhoneState(dependencies),
    executeCommand: (command) => executeCommand(command, recording, start),
  });

  // Fixes and native ticks update these stores, also while timeouts do not fire.
  recording.recorder.store.subscribe(publishState);
  recording.liveStore.subscribe(publishState);
  start.timer.store.subscribe(publishState);
  start.approachStore.subscribe(publishState);
}
