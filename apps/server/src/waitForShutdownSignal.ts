/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, since npm repeats them. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
