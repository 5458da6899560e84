import type { ComponentType } from 'react';

import type { ProFeature } from '@/store/upgradeStore';

import type { SummaryTabProps } from '../types';
import { CoachTab } from './coach/CoachTab';
import { ConditionsTab } from './conditions/ConditionsTab';
import { DebriefTab } from './debrief/DebriefTab';
import { ManoeuvresTab } from './manoeuvres/ManoeuvresTab';
import { RaceTab } from './race/RaceTab';
import { ReplayTab } from './replay/ReplayTab';
import { SpeedTab } from './speed/SpeedTab';
import { WindTab } from './wind/WindTab';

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
