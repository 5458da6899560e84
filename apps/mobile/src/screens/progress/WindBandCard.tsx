import type { BandProgress } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';

import { BandChart } from './BandChart';
import { formatBandName, formatBandRange } from './formatProgress';
import { LossProgressCard } from './LossProgressCard';

/**
 * Returns the index of the band with the most sessions. A tie gives the middle band, because the
 * lulls and gusts of a logged wind also put a session in the adjacent bands.
 */
function findDefaultBandIndex(bands: BandProgress[]): number {
  const maxResultCount = Math.max(...bands.map(({ results }) => results.length));
  const tiedBands = bands.filter(({ results }) => results.length === maxResultCount);
  return bands.indexOf(tiedBands[Math.floor((tiedBands.length - 1) / 2)]);
}

export function WindBandCard({ bands }: { bands: BandProgress[] }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bandIndex = selectedIndex ?? findDefaultBandIndex(bands);
  const selectedBand = bands[bandIndex];
  const bandName = formatBandName(selectedBand.band, t, units);

  return (
    <>
      <SegmentedControl
        label={t('progress.bands.selector', { unit: units.getName('speed') })}
        options={bands.map(({ band }, index) => ({
          value: index,
          label: formatBandRange(band, t, units),
        }))}
        value={bandIndex}
        onChange={setSelectedIndex}
      />
      <Card icon="trending-up-outline" title={t('progress.bands.title', { band: bandName })}>
        {selectedBand.results.length > 0 ? (
          <BandChart key={bandIndex} {...selectedBand} />
        ) : (
          <Text color="secondaryText">{t('progress.bands.none', { band: bandName })}</Text>
        )}
      </Card>
      {selectedBand.causes.length > 0 && (
        <LossProgressCard bandName={bandName} causes={selectedBand.causes} />
      )}
    </>
  );
}
