import type { ProFeature } from '@/store/upgradeStore';

import type { IconName } from '../Icon';

export const PRO_FEATURE_ICONS: Record<ProFeature, IconName> = {
  startLine: 'flag-outline',
  debrief: 'stopwatch-outline',
  coach: 'chatbubbles-outline',
  sync: 'cloud-outline',
  marine: 'water-outline',
  replay: 'play-circle-outline',
  compare: 'git-compare-outline',
  progress: 'trending-up-outline',
};
