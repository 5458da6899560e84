import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useBoats } from '@/hooks/useBoats';
import type { BoatDetails } from '@/services/boats/boatService';

import { Button } from '../Button';
import { BoatFields } from '../forms/BoatFields';
import { BoatPicker } from './BoatPicker';

interface BoatChooserProps {
  selectedBoatId: string | undefined;
  newBoatForm: BoatForm;
  onSelect(boatId: string): void;
  onAdd(details: BoatDetails): void;
}

/** Chooses a stored boat, or collects the details of a new one. */
export function BoatChooser({
  newBoatForm,
  onAdd,
  ...pickerProps
}: BoatChooserProps): ReactElement {
  const { t } = useTranslation();
  const boats = useBoats();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = useAction(newBoatForm.handleSubmit((details) => onAdd(details)));
  const rivals = boats.filter(({ isRival }) => isRival);

  return isAdding ? (
    <>
      <BoatFields control={newBoatForm.control} />
      <Button label={t('boats.save')} onPress={addAction.run} />
    </>
  ) : (
    <>
      <BoatPicker
        {...pickerProps}
        boats={boats.filter(({ isRival }) => !isRival)}
        onAdd={() => setIsAdding(true)}
      />
      {rivals.length > 0 && <BoatPicker {...pickerProps} boats={rivals} />}
    </>
  );
}
