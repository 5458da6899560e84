import { displayUnitsSchema, getUnitSymbol, STORED_UNITS } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useSetting } from '@/hooks/useSetting';

const { shape: UNIT_SCHEMAS } = displayUnitsSchema;

export function UnitsCard(): ReactElement {
  const { t } = useTranslation();
  const [speedUnit, setSpeedUnit] = useSetting('speedUnit');
  const [distanceUnit, setDistanceUnit] = useSetting('distanceUnit');
  const [bearingUnit, setBearingUnit] = useSetting('bearingUnit');

  return (
    <Card icon="speedometer-outline" title={t('settings.units.title')}>
      <Text variant="strong">{t('settings.units.speed')}</Text>
      <SegmentedControl
        label={t('settings.units.speed')}
        options={UNIT_SCHEMAS.speed.options.map((speed) => ({
          value: speed,
          label: getUnitSymbol('speed', { ...STORED_UNITS, speed }),
        }))}
        value={speedUnit}
        onChange={setSpeedUnit}
      />
      <Text variant="strong">{t('settings.units.distance')}</Text>
      <SegmentedControl
        label={t('settings.units.distance')}
        options={UNIT_SCHEMAS.distance.options.map((distance) => ({
          value: distance,
          label: getUnitSymbol('distance', { ...STORED_UNITS, distance }),
        }))}
        value={distanceUnit}
        onChange={setDistanceUnit}
      />
      <Text variant="strong">{t('settings.units.bearings')}</Text>
      <SegmentedControl
        label={t('settings.units.bearings')}
        options={UNIT_SCHEMAS.bearing.options.map((value) => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={bearingUnit}
        onChange={setBearingUnit}
      />
      <Text variant="caption" color="secondaryText">
        {t('settings.units.note')}
      </Text>
    </Card>
  );
}
