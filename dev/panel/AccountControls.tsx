import type { EntitlementStatus } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Field } from '@/components/forms/Field';
import { Grid } from '@/components/Grid';
import type { Option } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { useEntitlement } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';

import type { DevEnvironment } from '../entry/launchDevEnvironment';
import type { Fault } from '../server/faultInjector';
import type { FakeBillingOutcome } from '../standIns/billing';
import { SegmentedField } from './SegmentedField';
import { setDevSubscription } from './setDevSubscription';

const SUBSCRIPTION_OPTIONS: Option<EntitlementStatus>[] = [
  { value: 'expired', label: 'Free' },
  { value: 'active', label: 'Pro' },
  { value: 'grace', label: 'Pro in grace' },
];

const BILLING_OPTIONS: Option<FakeBillingOutcome>[] = [
  { value: 'active', label: 'Active' },
  { value: 'grace', label: 'Grace' },
  { value: 'expired', label: 'Expired' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'pending', label: 'Pending' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'unavailable', label: 'Store unavailable' },
];

const FAULT_OPTIONS: Option<Fault['kind'] | null>[] = [
  { value: null, label: 'None' },
  { value: 'slow', label: 'Slow' },
  { value: 'unavailable', label: '503' },
  { value: 'rateLimited', label: '429' },
  { value: 'lostResponse', label: 'No reply' },
];

export function AccountControls({ environment }: { environment: DevEnvironment }): ReactElement {
  const { billing, network } = environment.standIns;
  const { api } = environment.services.account;
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { entitlement, isEntitled } = useEntitlement();
  const billingOutcome = useStore(billing.outcomeStore);

  const subscriptionAction = useAction((status: EntitlementStatus) =>
    setDevSubscription(environment, status),
  );
  const faultAction = useAction(async ({ value: kind, label }: Option<Fault['kind'] | null>) => {
    const path = '/dev/fault';
    await api.sendRequest(
      kind ? { method: 'PUT', path, body: { kind } } : { method: 'DELETE', path },
    );
    showToast({ message: `Server fault: ${label}` });
  });

  return (
    <>
      <SwitchRow label="Online" value={isOnline} onChange={network.setOnline} />
      <SegmentedField
        label="Subscription"
        hint="Signs in to a new account when nobody is signed in."
        options={SUBSCRIPTION_OPTIONS}
        value={entitlement && isEntitled ? entitlement.status : 'expired'}
        onChange={subscriptionAction.run}
      />
      <SegmentedField
        label="Next purchase"
        options={BILLING_OPTIONS}
        value={billingOutcome}
        onChange={billing.setOutcome}
      />
      <Field label="Server fault" hint="Applies to every client of the dev server.">
        <Grid columnCount={3}>
          {FAULT_OPTIONS.map((option) => (
            <Button
              key={option.label}
              variant="secondary"
              label={option.label}
              onPress={() => faultAction.run(option)}
            />
          ))}
        </Grid>
      </Field>
    </>
  );
}
