import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/TabBar';
import { useIsPro } from '@/hooks/usePro';

import { SUMMARY_TABS, type SummaryTab } from './tabs/summaryTabs';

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
