import type { StoreBillingModule } from '../../modules/store-billing';
import { createBillingAdapter } from './billing';

function createAdapter(nativeMethods: Partial<StoreBillingModule>) {
  return createBillingAdapter(nativeMethods as StoreBillingModule);
}

test('offers only the products that the store prices', async () => {
  const billing = createAdapter({ getPrices: async () => ({ pro_monthly: '5,99 €' }) });

  expect(await billing.getOffers()).toEqual([
    { id: 'pro_monthly', period: 'month', price: '5,99 €' },
  ]);
});

test('reports a store without products as unavailable', async () => {
  const billing = createAdapter({ getPrices: async () => ({}) });

  await expect(billing.getOffers()).rejects.toMatchObject({ code: 'pro.errors.storeUnavailable' });
});

test('reports a native purchase failure as a rejection', async () => {
  const billing = createAdapter({ purchaseProduct: () => Promise.reject(new Error('declined')) });

  await expect(billing.purchase('pro_yearly', 'account')).rejects.toMatchObject({
    code: 'pro.errors.purchaseRejected',
  });
});

test('reports a product that the store user already owns', async () => {
  const billing = createAdapter({ purchaseProduct: async () => ({ outcome: 'alreadyOwned' }) });

  await expect(billing.purchase('pro_yearly', 'account')).rejects.toMatchObject({
    code: 'pro.errors.alreadyOwned',
  });
});
