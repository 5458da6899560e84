import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { CellRow, InstrumentPage } from './InstrumentPage';
import { LiveCell } from './LiveCell';
import type { LiveMetricKey, Prerequisite } from './liveMetrics';
import { PageIndicator } from './PageIndicator';
import { RecorderCell } from './RecorderCell';
import { RecorderStatus } from './RecorderStatus';
import { usePageLayout } from './usePageLayout';

interface InstrumentPagerProps {
  /** Shown at the end of the row below the pages. */
  accessory: ReactNode;
  onPrerequisitePress(prerequisite: Prerequisite): void;
}

export function InstrumentPager({
  accessory,
  onPrerequisitePress,
}: InstrumentPagerProps): ReactElement {
  const { t } = useTranslation();
  const { PagerView } = useServices().ports;
  const { isSingleColumn, minPageHeight } = usePageLayout();
  const [pageIndex, setPageIndex] = useState(0);

  function renderRow(metrics: LiveMetricKey[], weight?: number): ReactElement {
    return (
      <CellRow weight={weight}>
        {metrics.map((metric) => (
          <LiveCell key={metric} metric={metric} onPrerequisitePress={onPrerequisitePress} />
        ))}
      </CellRow>
    );
  }

  function renderAction(label: string, prerequisite: Prerequisite): ReactElement {
    const handlePress = (): void => onPrerequisitePress(prerequisite);
    return <Button variant="plain" size="large" label={label} onPress={handlePress} />;
  }

  const pages = [
    <InstrumentPage key="speed" icon="speedometer-outline" title={t('live.pages.speed')}>
      {renderRow(['sog'], 1.5)}
      {renderRow(['vmg', 'pctPolar'])}
      {renderRow(['heading', 'heel'])}
    </InstrumentPage>,
    <InstrumentPage key="targets" icon="analytics-outline" title={t('live.pages.targets')}>
      {renderRow(['pctTargetVmg'], 1.5)}
      {renderRow(['sog', 'targetSpeed'])}
      {renderRow(['twa', 'targetTwa'])}
    </InstrumentPage>,
    <InstrumentPage key="helm" icon="compass-outline" title={t('live.pages.helm')}>
      {renderRow(['heading'])}
      {renderRow(['sog'])}
    </InstrumentPage>,
    <InstrumentPage
      key="heel"
      icon="boat-outline"
      title={t('live.pages.heel')}
      action={renderAction(t('live.level.action'), 'level')}
    >
      {renderRow(['heel'], 1.25)}
      {renderRow(['trim'])}
    </InstrumentPage>,
    <InstrumentPage
      key="session"
      icon="time-outline"
      title={t('live.pages.session')}
      action={renderAction(t('live.setWind'), 'windDirection')}
    >
      <CellRow>
        <RecorderCell metric="duration" />
      </CellRow>
      <CellRow>
        <RecorderCell metric="distance" />
      </CellRow>
      {renderRow(['twd', 'tws'])}
    </InstrumentPage>,
  ];

  return (
    <>
      <View style={[styles.pager, { minHeight: minPageHeight }]}>
        <PagerView pageIndex={pageIndex} onPageChange={setPageIndex}>
          {pages}
        </PagerView>
      </View>
      <View style={styles.statusRow}>
        <RecorderStatus />
        <PageIndicator pageIndex={pageIndex} pageCount={pages.length} onPageChange={setPageIndex} />
        <View style={!isSingleColumn && styles.accessory}>{accessory}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the screen's padding and gaps.
  pager: { flex: 1, marginHorizontal: -spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md },
  // Centres the dots. Large text needs that room for the status instead.
  accessory: { flexGrow: 1, flexBasis: 0, alignItems: 'flex-end' },
});
