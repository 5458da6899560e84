import { useEffect, useState } from 'react';

import type { Offer } from '@/ports/billing';

import { useServices } from './useServices';

type OffersResult = { offers: Offer[] } | { error: unknown };

/** Returns the store's offers, or null while they load, and a function that loads them again. */
export function useOffers(): [OffersResult | null, () => void] {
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
