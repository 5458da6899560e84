export type FakeBilling = object;

export function createFakeBilling(dependencies: object): FakeBilling {
  return { dependencies };
}
