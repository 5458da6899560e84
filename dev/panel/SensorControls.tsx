import type { LineEnds } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import type { Option } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useLocationAccess } from '@/hooks/useRecording';
import { useToast } from '@/hooks/useToast';
import { formatNumber } from '@/i18n/format';
import type { LocationAccess } from '@/ports/permissions';

import type { DevEnvironment } from '../entry/launchDevEnvironment';
import {
  createSimulatedSource,
  loadFileSource,
  type PlaybackSource,
} from '../playback/playbackSource';
import { SegmentedField } from './SegmentedField';

const SPEED_OPTIONS = [1, 5, 20, 60].map((value) => ({ value, label: `${value}×` }));
const ACCURACY_OPTIONS = [4, 15, 35, 80].map((value) => ({ value, label: `${value} m` }));
const ACCESS_OPTIONS: Option<LocationAccess>[] = [
  { value: 'always', label: 'Always' },
  { value: 'whileInUse', label: 'While in use' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
  { value: 'servicesOff', label: 'Location off' },
  { value: 'undetermined', label: 'Not asked' },
];

function describeWind({ wind }: PlaybackSource): string {
  if (!wind) return 'This track does not show the wind.';
  const speedText = wind.twsKn === null ? '(estimated)' : `at ${wind.twsKn} kn`;
  return `The wind to enter is ${formatNumber(wind.twdDeg)}° ${speedText}.`;
}

export function SensorControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const { clock, playback, services, standIns } = environment;
  const { source, accuracyM, hasSignal, isBoatLevel } = useStore(playback);
  const { startLine } = source;
  const showToast = useToast();
  const locationAccess = useLocationAccess();
  const [speed, setSpeed] = useState(clock.getSpeed());
  const [isGatewayOn, setIsGatewayOn] = useState(standIns.sockets.isReachable());

  const pickFileAction = useAction(async () => {
    const file = await services.ports.files.pickFile();
    if (file) playback.setState({ source: await loadFileSource(file) });
  });

  function changeSpeed(nextSpeed: number): void {
    clock.setSpeed(nextSpeed);
    setSpeed(nextSpeed);
  }

  /** The simulated boat never sails to either end, so Ping cannot find its line. */
  function pingStartLine({ pin, boatEnd }: LineEnds): void {
    const t = clock.getTimeMs();
    services.start.line.restorePing('pin', { ...pin, t });
    services.start.line.restorePing('boatEnd', { ...boatEnd, t });
    showToast({ message: 'Line pinged. The boat starts two minutes after Play simulator.' });
  }

  /** Leaves the app and returns, as a visit to the system settings does. */
  function changeLocationAccess(access: LocationAccess): void {
    standIns.appState.setForeground(false);
    standIns.permissions.setLocationAccess(access);
    standIns.appState.setForeground(true);
  }

  return (
    <>
      <Banner tone="info" title={source.name} message={describeWind(source)}>
        <Grid columnCount={2}>
          <Button variant="secondary" label="Play a track file" onPress={pickFileAction.run} />
          <Button
            variant="secondary"
            label="Play simulator"
            onPress={() => playback.setState({ source: createSimulatedSource() })}
          />
        </Grid>
        {startLine && (
          <Button
            variant="secondary"
            label="Ping the simulated line"
            onPress={() => pingStartLine(startLine)}
          />
        )}
      </Banner>
      <SegmentedField
        label="Playback speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={changeSpeed}
      />
      <SegmentedField
        label="GPS accuracy"
        options={ACCURACY_OPTIONS}
        value={accuracyM}
        onChange={(value) => playback.setState({ accuracyM: value })}
      />
      <SegmentedField
        label="Location permission"
        options={ACCESS_OPTIONS}
        value={locationAccess}
        onChange={changeLocationAccess}
      />
      <SwitchRow
        label="Fixes arrive"
        value={hasSignal}
        onChange={(value) => playback.setState({ hasSignal: value })}
      />
      <SwitchRow
        label="Instrument gateway"
        hint="Answers at whatever address a boat's Instruments screen holds."
        value={isGatewayOn}
        onChange={(value) => {
          standIns.sockets.setReachable(value);
          setIsGatewayOn(value);
        }}
      />
      <SwitchRow
        label="Hold the boat level"
        hint="Turn on before Level, and off after it."
        value={isBoatLevel}
        onChange={(value) => playback.setState({ isBoatLevel: value })}
      />
    </>
  );
}
