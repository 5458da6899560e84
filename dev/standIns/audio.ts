export type FakeAudio = object;

export function createFakeAudio(dependencies: object): FakeAudio {
  return { dependencies };
}
