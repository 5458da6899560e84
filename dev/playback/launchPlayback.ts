export type Playback = object;

export async function launchPlayback(dependencies: object): Promise<Playback> {
  return { dependencies };
}
