import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ToggleButton } from '@/components/ToggleButton';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTimerState } from '@/hooks/useTimer';

import { CustomSequenceSheet } from './CustomSequenceSheet';

export function ClassRulesNote(): ReactElement | null {
  const { t } = useTranslation();
  const { preferenceStore } = useServices().start;
  const hasReadNote = useStore(preferenceStore, (state) => state.hasReadClassRulesNote);

  if (hasReadNote) return null;
  return (
    <Banner tone="info" title={t('start.classRules.title')} message={t('start.classRules.message')}>
      <Button
        variant="secondary"
        size="large"
        label={t('start.classRules.dismiss')}
        onPress={() => preferenceStore.setState({ hasReadClassRulesNote: true })}
      />
    </Banner>
  );
}

const CUSTOM_OPTION = 'custom';

export function SequencePicker(): ReactElement {
  const { t } = useTranslation();
  const { sequences } = useServices().start;
  const { builtInSequences, selectedSequence } = useStore(sequences.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(value: string): void {
    if (value === CUSTOM_OPTION) setIsSheetOpen(true);
    else sequences.selectSequence(value);
  }

  return (
    <>
      <SegmentedControl
        size="large"
        label={t('start.sequence.label')}
        options={[
          ...builtInSequences.map(({ id, name }) => ({ value: id, label: name })),
          { value: CUSTOM_OPTION, label: t('start.sequence.custom') },
        ]}
        value={builtInSequences.includes(selectedSequence) ? selectedSequence.id : CUSTOM_OPTION}
        onChange={handleChange}
      />
      {isSheetOpen && <CustomSequenceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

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
