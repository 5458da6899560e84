import type { ReactElement } from 'react';

import { ProGate } from '@/components/pro/ProGate';

import type { SummaryTabProps } from '../../types';
import { MarineSection } from './MarineSection';
import { WindSourceCard } from './WindSourceCard';

export function ConditionsTab(props: SummaryTabProps): ReactElement {
  return (
    <>
      <WindSourceCard sessionId={props.session.id} wind={props.report.wind} />
      <ProGate feature="marine">
        <MarineSection {...props} />
      </ProGate>
    </>
  );
}
