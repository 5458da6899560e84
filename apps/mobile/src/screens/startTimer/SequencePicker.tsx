import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useServices } from '@/hooks/useServices';

import { CustomSequenceSheet } from './CustomSequenceSheet';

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
