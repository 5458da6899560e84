import type { ReactElement } from 'react';

import { ProGate } from '@/components/ProGate';

import type { SummaryTabProps } from '../../types';
import { WindSourceCard } from '../WindSourceCard';
import { MarineSection } from './MarineSection';

export function ConditionsTab(props: SummaryTabProps): ReactElement {
  return (
    <>
      <WindSourceCard session={props.session} report={props.report} />
      <ProGate feature="marine">
        <MarineSection {...props} />
      </ProGate>
    </>
  );
}
