export type FakeMotion = object;

export function createFakeMotion(dependencies: object): FakeMotion {
  return { dependencies };
}
