import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { ToggleButton } from '@/components/ToggleButton';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTimerState } from '@/hooks/useTimer';

export function SoundToggles(): ReactElement {
  const { t } = useTranslation();
  const voice = useTimerState(({ sequence }) => sequence.voice);
  const horn = useTimerState(({ sequence }) => sequence.horn);
  const saveAction = useAction(useServices().start.sequences.setSoundSwitches);
  return (
    <Grid columnCount={2}>
      <ToggleButton
        label={t('start.sequence.voice')}
        icon={voice ? 'chatbubble-ellipses-outline' : 'volume-mute-outline'}
        value={voice}
        onChange={(isOn) => saveAction.run({ voice: isOn, horn })}
      />
      <ToggleButton
        label={t('start.sequence.horn')}
        icon={horn ? 'megaphone-outline' : 'volume-mute-outline'}
        value={horn}
        onChange={(isOn) => saveAction.run({ voice, horn: isOn })}
      />
    </Grid>
  );
}
