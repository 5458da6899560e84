import type { SocketListener, SocketPort } from '@/ports/socket';

/** A gateway in memory that answers at every address. It opens no real socket. */
export interface FakeSockets extends SocketPort {
  /** Delivers `text` to each open socket. */
  sendText(text: string): void;
  /** False closes the open sockets, and fails each new one. */
  setReachable(isReachable: boolean): void;
  isReachable(): boolean;
}

export function createFakeSockets(): FakeSockets {
  const listeners = new Set<SocketListener>();
  let isReachable = true;

  return {
    isReachable: () => isReachable,
    sendText: (text) => listeners.forEach((listener) => listener.onData(text)),

    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (!isReachable) listeners.forEach((listener) => listener.onClose());
    },

    openSocket(_address, listener) {
      if (isReachable) listeners.add(listener);
      void Promise.resolve().then(isReachable ? listener.onConnect : listener.onClose);
      return () => void listeners.delete(listener);
    },
  };
}
