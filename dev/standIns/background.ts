export type FakeBackground = object;

export function createFakeBackground(dependencies: object): FakeBackground {
  return { dependencies };
}
