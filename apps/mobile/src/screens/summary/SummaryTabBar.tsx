import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/TabBar';
import { useIsPro } from '@/hooks/usePro';
import type { ProFeature } from '@/store/upgradeStore';

import { CoachTab } from './tabs/coach/CoachTab';
import { ConditionsTab } from './tabs/conditions/ConditionsTab';
import { DebriefTab } from './tabs/debrief/DebriefTab';
import { ManoeuvresTab } from './tabs/manoeuvres/ManoeuvresTab';
import { RaceTab } from './tabs/race/RaceTab';
import { ReplayTab } from './tabs/replay/ReplayTab';
import { SpeedTab } from './tabs/speed/SpeedTab';
import { WindTab } from './tabs/wind/WindTab';
import type { SummaryTabProps } from './types';

export interface SummaryTab {
  /** The value of the route's `tab` parameter, and the key of the tab's label. */
  key: 'speed' | 'manoeuvres' | 'wind' | 'race' | 'conditions' | 'debrief' | 'replay' | 'coach';
  Content: ComponentType<SummaryTabProps>;
  /** Locks the whole tab without Pro. */
  proFeature?: ProFeature;
}

export const SUMMARY_TABS: SummaryTab[] = [
  { key: 'speed', Content: SpeedTab },
  { key: 'manoeuvres', Content: ManoeuvresTab },
  { key: 'wind', Content: WindTab },
  { key: 'race', Content: RaceTab },
  { key: 'conditions', Content: ConditionsTab },
  { key: 'debrief', Content: DebriefTab },
  { key: 'replay', Content: ReplayTab, proFeature: 'replay' },
  { key: 'coach', Content: CoachTab, proFeature: 'coach' },
];

const ROW_LENGTH = 4;

interface SummaryTabBarProps {
  selectedKey: SummaryTab['key'];
  onSelect(key: SummaryTab['key']): void;
}

/** Two rows, so that every tab is visible without scrolling. */
export function SummaryTabBar(props: SummaryTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const tabs = SUMMARY_TABS.map(({ key, proFeature }) => ({
    key,
    label: t(`summary.tabs.${key}`),
    isLocked: proFeature !== undefined && !isPro,
  }));
  return <TabBar {...props} rows={[tabs.slice(0, ROW_LENGTH), tabs.slice(ROW_LENGTH)]} />;
}
