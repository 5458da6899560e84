import { simplifyTrack } from '@luffline/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useSessionNameForm } from '@/hooks/forms/useSessionNameForm';
import { useAction } from '@/hooks/useAction';
import { useActiveBoat, useBoats } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';
import { formatDuration, formatTime, joinDetails } from '@/i18n/format';
import type { GpxPreview } from '@/services/sessions/gpxTransfer';
import { THUMBNAIL_VERTEX_COUNT } from '@/services/sessions/processSession';

import { Banner } from '../Banner';
import { BoatPicker } from '../boats/BoatPicker';
import { Button } from '../Button';
import { Card } from '../Card';
import { BoatFields } from '../forms/BoatFields';
import { Field } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { ListRow } from '../ListRow';
import { TrackThumbnail } from '../sessions/TrackThumbnail';

interface ImportFormProps {
  preview: GpxPreview;
  onDirtyChange(isDirty: boolean): void;
  onImported(sessionId: string): void;
}

function TrackDetails({ trackPoints }: Pick<GpxPreview, 'trackPoints'>): ReactElement {
  const { t } = useTranslation();
  const vertices = useMemo(() => simplifyTrack(trackPoints, THUMBNAIL_VERTEX_COUNT), [trackPoints]);
  const startT = trackPoints[0].t;
  const endT = trackPoints[trackPoints.length - 1].t;
  return (
    <Card variant="list">
      <ListRow
        leading={<TrackThumbnail vertices={vertices} />}
        title={formatTime(startT, 'dateTime')}
        subtitle={joinDetails([
          formatDuration((endT - startT) / 1000),
          t('sessions.import.points', { count: trackPoints.length }),
        ])}
      />
    </Card>
  );
}

export function ImportForm({ preview, onDirtyChange, onImported }: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const boats = useBoats();
  const activeBoat = useActiveBoat();
  // The active boat cannot have sailed two tracks at once, so this one is probably a rival's.
  const isRival = activeBoat !== null && preview.concurrentBoatIds.includes(activeBoat.id);
  /** Undefined while the sailor is adding a boat for this track. */
  const [boatId, setBoatId] = useState(isRival ? undefined : activeBoat?.id);
  const nameForm = useSessionNameForm(preview.name);
  const boatForm = useBoatForm(isRival ? { ...activeBoat, name: '', isRival } : {});

  const isDirty = [nameForm, boatForm].some(({ formState }) => formState.isDirty);
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function importTrack(name: string, getBoatId: () => string): void {
    const { trackPoints } = preview;
    onImported(
      services.repositories.runTransaction(() =>
        services.sessions.library.createSession({ name, boatId: getBoatId(), trackPoints }),
      ),
    );
  }

  const importAction = useAction(
    nameForm.handleSubmit(async ({ name }) => {
      if (boatId) return importTrack(name, () => boatId);
      const submitBoat = boatForm.handleSubmit((details) =>
        importTrack(name, () => services.boats.createBoat(details)),
      );
      await submitBoat();
    }),
  );

  return (
    <>
      <TrackDetails trackPoints={preview.trackPoints} />
      {preview.skippedPointCount > 0 && (
        <Banner
          tone="warning"
          message={t('sessions.import.skipped', { count: preview.skippedPointCount })}
        />
      )}
      {isRival && (
        <Banner tone="info" message={t('sessions.import.concurrent', { name: activeBoat.name })} />
      )}
      <TextField control={nameForm.control} name="name" label={t('sessions.import.name')} />
      {boats.length > 0 && (
        <Field label={t('sessions.import.boat')}>
          <BoatPicker
            boats={boats}
            selectedBoatId={boatId}
            onSelect={setBoatId}
            onAdd={boatId ? () => setBoatId(undefined) : undefined}
          />
        </Field>
      )}
      {!boatId && <BoatFields control={boatForm.control} />}
      <Button
        label={t('sessions.import.save')}
        isPending={importAction.isPending}
        onPress={importAction.run}
      />
    </>
  );
}
