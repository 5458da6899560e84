import type { WatchTransport } from '@/ports/watch';

import { loadWatchLinkModule } from '../../modules/watch-link';

export function createWatchAdapter(): WatchTransport {
  const watchLink = loadWatchLinkModule();
  return {
    sendMessage: (json) => watchLink.sendMessage(json),
    subscribe(listener) {
      const subscription = watchLink.addListener('onWatchMessage', ({ json }) => listener(json));
      return () => subscription.remove();
    },
  };
}
