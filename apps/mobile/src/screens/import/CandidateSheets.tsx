import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatChooser } from '@/components/boats/BoatChooser';
import { SessionNameForm, useSessionNameForm } from '@/components/sessions/SessionNameForm';
import { Sheet } from '@/components/Sheet';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useServices } from '@/hooks/useServices';
import type { BoatChoice, ImportCandidate } from '@/store/importStore';

interface CandidateSheetProps {
  candidate: ImportCandidate;
  onClose(): void;
}

export function CandidateNameSheet({ candidate, onClose }: CandidateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { importer } = useServices();
  const form = useSessionNameForm(candidate.name);

  function renameCandidate(name: string): void {
    importer.renameCandidate(candidate.id, name);
    onClose();
  }

  return (
    <Sheet
      title={t('summary.actions.rename')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <SessionNameForm form={form} onSubmit={renameCandidate} />
    </Sheet>
  );
}

export function CandidateBoatSheet({
  candidate,
  boat,
  onClose,
}: CandidateSheetProps & { boat: BoatChoice }): ReactElement {
  const { t } = useTranslation();
  const { importer, repositories } = useServices();
  const isNew = boat.id === null;
  const newBoatForm = useBoatForm(
    isNew ? boat : { hullType: boat.hullType, isRival: boat.isRival },
  );

  function chooseBoat(choice: BoatChoice | null): void {
    if (choice) importer.chooseBoat(candidate.boatKey, choice);
    onClose();
  }

  return (
    <Sheet
      title={t('import.boat.title')}
      hasUnsavedChanges={newBoatForm.formState.isDirty}
      onClose={onClose}
    >
      <BoatChooser
        selectedBoatId={boat.id ?? undefined}
        newBoatForm={newBoatForm}
        onSelect={(boatId) => chooseBoat(repositories.boats.findBoat(boatId))}
        onAdd={(details) => chooseBoat({ ...details, id: null })}
      />
    </Sheet>
  );
}
