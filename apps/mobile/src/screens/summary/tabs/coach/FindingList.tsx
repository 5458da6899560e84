import type { FindingLink, LinkedFinding } from '@luffline/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useRaces } from '@/hooks/useRaces';

import { openManoeuvre } from '../../summaryNavigation';
import type { SummaryTabProps } from '../../types';
import { FindingCard } from './FindingCard';

const TOP_FINDING_COUNT = 3;

interface FindingListProps extends Omit<SummaryTabProps, 'report'> {
  findings: LinkedFinding[];
}

export function FindingList({ session, race, findings }: FindingListProps): ReactElement {
  const { t } = useTranslation();
  const races = useRaces(session);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFindings = isExpanded ? findings : findings.slice(0, TOP_FINDING_COUNT);
  const hiddenCount = findings.length - visibleFindings.length;

  function openLink(link: FindingLink): void {
    switch (link.target) {
      case 'leg':
        return router.setParams({ tab: 'speed', legIndex: String(link.legIndex) });
      case 'manoeuvre':
        return openManoeuvre(session.id, link, race?.id);
      case 'start': {
        const raceId = races?.find(({ gunT }) => gunT === link.gunT)?.id;
        return router.setParams({ tab: 'race', raceId, legIndex: undefined });
      }
    }
  }

  return (
    <>
      <Text role="heading" variant="label" color="secondaryText">
        {t('coach.findings.heading')}
      </Text>
      {visibleFindings.map((linkedFinding, index) => (
        <FindingCard key={index} onOpenLink={openLink} {...linkedFinding} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('coach.findings.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t('coach.findings.footnote')}
      </Text>
    </>
  );
}
