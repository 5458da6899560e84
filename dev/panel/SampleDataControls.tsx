import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';

import type { DevEnvironment } from '../entry/launchDevEnvironment';
import { hasSampleFleet, loadSampleFleet } from '../sampleData/loadSampleFleet';
import {
  listMissingPlans,
  loadSampleSeason,
  SAMPLE_SESSION_COUNT,
} from '../sampleData/loadSampleSeason';

interface SampleDataProps {
  environment: DevEnvironment;
}

function SampleSeasonCard({ environment }: SampleDataProps): ReactElement {
  const loadedCount = SAMPLE_SESSION_COUNT - useQuery(listMissingPlans, []).length;
  const loadAction = useAction(() => loadSampleSeason(environment.services));
  const status = `${loadedCount} of ${SAMPLE_SESSION_COUNT} sessions loaded`;

  if (loadedCount === SAMPLE_SESSION_COUNT) {
    return (
      <Banner
        tone="success"
        title="Sample season loaded"
        message="Progress, Compare and Replay need Pro, which you can switch on under Network."
      />
    );
  }
  return (
    <Card title="Sample season">
      <Text>Simulated sails at two venues in every wind band, with races and a rival’s track.</Text>
      {(loadAction.isPending || loadedCount > 0) && (
        <>
          <ProgressBar fraction={loadedCount / SAMPLE_SESSION_COUNT} label={status} />
          <Text color="secondaryText">{status}</Text>
        </>
      )}
      <Button
        label="Load sample season"
        isPending={loadAction.isPending}
        onPress={loadAction.run}
      />
    </Card>
  );
}

function SampleFleetCard({ environment }: SampleDataProps): ReactElement {
  const isLoaded = useQuery(hasSampleFleet, []);
  const loadAction = useAction(() => loadSampleFleet(environment.services));

  if (isLoaded) {
    return (
      <Banner
        tone="success"
        title="Sample fleet loaded"
        message="Open it from Sessions, with Pro."
      />
    );
  }
  return (
    <Card title="Sample fleet">
      <Text>The tracks of eight simulated boats in two races.</Text>
      <Button label="Load sample fleet" isPending={loadAction.isPending} onPress={loadAction.run} />
    </Card>
  );
}

export function SampleDataControls({ environment }: SampleDataProps): ReactElement {
  return (
    <>
      <SampleSeasonCard environment={environment} />
      <SampleFleetCard environment={environment} />
    </>
  );
}
