import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Text } from '@/components/Text';
import { useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Offer } from '@/ports/billing';
import type { PurchaseOutcome } from '@/services/account/purchaseService';
import { describeError } from '@/services/errors';

type OffersResult = { offers: Offer[] } | { error: unknown };

/** Returns the store's offers, or null while they load, and a function that loads them again. */
function useOffers(): [OffersResult | null, () => void] {
  const { billing } = useServices().ports;
  const [result, setResult] = useState<OffersResult | null>(null);

  useEffect(() => {
    if (result) return;
    billing.getOffers().then(
      (offers) => setResult({ offers }),
      (error: unknown) => setResult({ error }),
    );
  }, [billing, result]);

  return [result, () => setResult(null)];
}

interface OfferPickerProps {
  /** Null selects the first offer. */
  selectedOfferId: string | null;
  onSelect(offerId: string): void;
  onSignInRequired(): void;
}

export function OfferPicker({
  selectedOfferId,
  onSelect,
  onSignInRequired,
}: OfferPickerProps): ReactElement {
  const { t } = useTranslation();
  const { purchases } = useServices().account;
  const isAuthenticated = useIsAuthenticated();
  const [result, reloadOffers] = useOffers();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const purchaseAction = useAction(async (offerId: string) => {
    setOutcome(null);
    setOutcome(await purchases.purchaseOffer(offerId));
  });

  if (!result) return <LoadingState message={t('pro.upgrade.loadingOffers')} />;
  if ('error' in result) {
    return (
      <Banner tone="error" message={describeError(result.error, t)}>
        <Button variant="secondary" label={t('common.retry')} onPress={reloadOffers} />
      </Banner>
    );
  }

  const { offers } = result;
  const selectedOffer = offers.find(({ id }) => id === selectedOfferId) ?? offers[0];
  const price = t(`pro.upgrade.price.${selectedOffer.period}`, { price: selectedOffer.price });
  return (
    <>
      <Card variant="list">
        {offers.map((offer) => (
          <ListRow
            key={offer.id}
            title={t(`pro.upgrade.plan.${offer.period}`)}
            subtitle={t(`pro.upgrade.price.${offer.period}`, { price: offer.price })}
            isSelected={offer === selectedOffer}
            onPress={() => onSelect(offer.id)}
          />
        ))}
      </Card>
      {outcome && <Banner tone="info" message={t(`pro.outcomes.${outcome}`)} />}
      {isAuthenticated ? (
        <Button
          label={t('pro.upgrade.subscribe', { price })}
          isDisabled={outcome === 'pending' || outcome === 'unconfirmed'}
          isPending={purchaseAction.isPending}
          onPress={() => purchaseAction.run(selectedOffer.id)}
        />
      ) : (
        <Button label={t('pro.upgrade.signIn')} onPress={onSignInRequired} />
      )}
      <Text variant="caption" color="secondaryText" align="center">
        {t('pro.upgrade.renewalTerms', { price })}
      </Text>
    </>
  );
}
