import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { openWindEntry } from '../../navigation';
import type { SummaryTabProps } from '../types';

interface WindEmptyStateProps extends Omit<SummaryTabProps, 'race'> {
  /** What the tab found none of, although the wind is known. */
  subject?: 'manoeuvres' | 'race';
}

/** The empty state of a tab whose content depends on the wind direction. */
export function WindEmptyState({ session, report, subject }: WindEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const textKey =
    report.wind && subject ? (`summary.${subject}.none` as const) : 'weather.prompt.required';
  return (
    <EmptyState
      icon="compass-outline"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        variant="secondary"
        label={t(report.wind ? 'weather.prompt.check' : 'weather.prompt.required.action')}
        onPress={() => openWindEntry(session.id)}
      />
    </EmptyState>
  );
}
