export type FakeLocation = object;

export function createFakeLocation(dependencies: object): FakeLocation {
  return { dependencies };
}
