import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { createStylesHook, radii, touchTargets } from '@/theme';

import type { DevEnvironment } from '../entry/launchDevEnvironment';
import { AccountControls } from './AccountControls';
import { SampleDataControls } from './SampleDataControls';
import { SensorControls } from './SensorControls';
import { WatchControls } from './WatchControls';

const SECTIONS = [
  { label: 'Sensors', Controls: SensorControls },
  { label: 'Network', Controls: AccountControls },
  { label: 'Watch', Controls: WatchControls },
  { label: 'Data', Controls: SampleDataControls },
];

/** A small handle on the screen's right edge, which opens the stand-ins' controls. */
export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [sectionIndex, setSectionIndex] = useState(0);
  const { Controls } = SECTIONS[sectionIndex];

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={{ left: 12 }}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
      <SegmentedControl
        label="Section"
        options={SECTIONS.map(({ label }, index) => ({ label, value: index }))}
        value={sectionIndex}
        onChange={setSectionIndex}
      />
      <Controls environment={environment} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 8,
    height: touchTargets.regular,
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.warning,
  },
}));
