import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/hooks/useServices';
import { formatTime } from '@/i18n/format';
import { isSelectable } from '@/services/import/candidateList';
import type { BoatChoice, ImportState } from '@/store/importStore';

interface OwnBoatQuestionProps {
  fleetKey: string;
  state: Pick<ImportState, 'candidates' | 'isOwnByBoatKey'>;
  assignedBoats: Record<string, BoatChoice>;
}

/** Asks which of several boats that sailed at the same time is the sailor's. */
export function OwnBoatQuestion({
  fleetKey,
  state,
  assignedBoats,
}: OwnBoatQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const fleet = state.candidates.filter((candidate) => candidate.fleetKey === fleetKey);
  if (!fleet.some(isSelectable)) return null;

  const labelsByKey = new Map(
    fleet.map(({ boatKey, boatName, fileStem, name }) => [boatKey, boatName ?? (fileStem || name)]),
  );
  const ownKey = [...labelsByKey.keys()].find((key) => !assignedBoats[key].isRival) ?? null;
  const isAnswered = ownKey !== null || fleet[0].boatKey in state.isOwnByBoatKey;
  const answer = ownKey === null ? t('import.ownBoat.none') : labelsByKey.get(ownKey);
  const hint = t('import.ownBoat.hint', {
    count: labelsByKey.size,
    date: formatTime(fleet[0].startedAt, 'date'),
  });

  function selectKey(boatKey: string | null): void {
    importer.chooseOwnBoat(fleetKey, boatKey);
    setIsOpen(false);
  }

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="help-circle-outline"
          title={t('import.ownBoat.question')}
          subtitle={isAnswered ? answer : hint}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet title={t('import.ownBoat.question')} onClose={() => setIsOpen(false)}>
          <Card variant="list">
            <ListRow
              title={t('import.ownBoat.none')}
              isSelected={isAnswered && ownKey === null}
              onPress={() => selectKey(null)}
            />
            {[...labelsByKey].map(([boatKey, label]) => (
              <ListRow
                key={boatKey}
                title={label}
                isSelected={boatKey === ownKey}
                onPress={() => selectKey(boatKey)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
