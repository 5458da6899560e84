import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { TrackView } from '@/components/track/TrackView';

/** A wind-up map. By default it takes the height that the editor's controls leave. */
export function EditorMap({
  isFlexible = true,
  ...props
}: ComponentProps<typeof TrackView>): ReactElement {
  return (
    <Card variant="flush" style={isFlexible && styles.flexible}>
      <TrackView
        isFlexible={isFlexible}
        height={200}
        hasEndSymbols={false}
        windUpDeg={props.wind?.twdDeg}
        {...props}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ flexible: { flexGrow: 1 } });
