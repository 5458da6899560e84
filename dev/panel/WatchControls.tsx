import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

import type { DevEnvironment } from '../entry/launchDevEnvironment';
import { WatchScreen } from './WatchScreen';

const VISIBLE_PULSE_COUNT = 6;

export function WatchControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const { watch } = environment.standIns;
  const { display, playedPulses, isInRange, latencyMs, clockOffsetMs } = useStore(watch.store);
  const recentPulses = playedPulses.slice(-VISIBLE_PULSE_COUNT).map(({ pulse }) => pulse);

  return (
    <>
      <SwitchRow
        label="Watch app open"
        value={display !== null}
        onChange={(isOpen) => (isOpen ? watch.openApp() : watch.closeApp())}
      />
      {display && <WatchScreen watch={watch} display={display} />}
      {playedPulses.length > 0 && (
        <Text color="secondaryText">
          Haptic pulses ({playedPulses.length}): {recentPulses.join(', ')}
        </Text>
      )}
      <SwitchRow
        label="In range"
        value={isInRange}
        onChange={(isOn) => watch.setConditions({ isInRange: isOn })}
      />
      <SwitchRow
        label="500 ms of latency"
        value={latencyMs > 0}
        onChange={(isOn) => watch.setConditions({ latencyMs: isOn ? 500 : 0 })}
      />
      <SwitchRow
        label="Watch clock 5 s ahead"
        value={clockOffsetMs > 0}
        onChange={(isOn) => watch.setConditions({ clockOffsetMs: isOn ? 5000 : 0 })}
      />
    </>
  );
}
