import {
  createPolarLookup,
  type PolarGrid,
  type VmgDirection,
  type VmgTarget,
} from '@luffline/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, MISSING_VALUE } from '@/i18n/format';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Grid } from '../Grid';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { PolarPlot, VMG_DIRECTIONS } from './PolarPlot';

const DEFAULT_TWS_KN = 12;

interface BestVmgProps {
  direction: VmgDirection;
  target: VmgTarget | null;
}

function BestVmg({ direction, target }: BestVmgProps): ReactElement {
  const { t } = useTranslation();
  const angle = formatNumber(target?.twaDeg);
  const speed = formatNumber(target?.speedKn, 1);
  return (
    <View accessible>
      <Text variant="label" color="secondaryText" align="center">
        {t(`polars.diagram.best.${direction}`)}
      </Text>
      <Text variant="number" align="center">
        {target ? t('polars.diagram.target', { angle, speed }) : MISSING_VALUE}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {target
          ? t('polars.diagram.vmg', { vmg: formatNumber(Math.abs(target.vmgKn), 2) })
          : t(`polars.diagram.noTarget.${direction}`)}
      </Text>
    </View>
  );
}

/** Draws a curve for each wind speed, and marks the best VMG on the selected one. */
export function PolarDiagram({ grid }: { grid: PolarGrid }): ReactElement {
  const { t } = useTranslation();
  const [preferredTwsKn, setPreferredTwsKn] = useState(DEFAULT_TWS_KN);
  const [twaDeg, setTwaDeg] = useState<number | null>(null);
  const lookup = useMemo(() => createPolarLookup(grid), [grid]);
  const twsBins = useMemo(
    () => grid.twsBins.filter((_, twsIndex) => grid.targets.some((row) => row[twsIndex] !== null)),
    [grid],
  );

  if (twsBins.length === 0) {
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t('polars.diagram.emptyTitle')}
        message={t('polars.diagram.emptyMessage')}
      />
    );
  }

  const twsKn = twsBins.find((bin) => bin >= preferredTwsKn) ?? twsBins[twsBins.length - 1];

  function describeSelection(): string {
    if (twaDeg === null) return t('polars.diagram.legend');
    const target = lookup.getTarget(twsKn, twaDeg);
    if (!target) return t('polars.diagram.noReading', { twaDeg });
    const key = target.isEstimated ? 'estimatedReading' : 'reading';
    return t(`polars.diagram.${key}`, { twaDeg, speed: formatNumber(target.speedKn, 2) });
  }

  return (
    <Card>
      <Stepper
        index={twsBins.indexOf(twsKn)}
        itemCount={twsBins.length}
        previousLabel={t('polars.diagram.lighter')}
        nextLabel={t('polars.diagram.stronger')}
        onChange={(twsIndex) => setPreferredTwsKn(twsBins[twsIndex])}
      >
        <Text variant="section" align="center">
          {t('polars.diagram.wind', { twsKn })}
        </Text>
      </Stepper>
      <Grid columnCount={2}>
        {VMG_DIRECTIONS.map((direction) => (
          <BestVmg
            key={direction}
            direction={direction}
            target={lookup.getVmgTarget(twsKn, direction)}
          />
        ))}
      </Grid>
      <PolarPlot
        grid={grid}
        lookup={lookup}
        twsBins={twsBins}
        selectedTwsKn={twsKn}
        selectedTwaDeg={twaDeg}
        onSelectTwa={setTwaDeg}
      />
      <Text color="secondaryText" align="center">
        {describeSelection()}
      </Text>
    </Card>
  );
}
