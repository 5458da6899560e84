import type { Unsubscribe } from './subscription';

/** The connection to a paired watch. Messages can be lost, delayed or reordered. */
export interface WatchTransport {
  sendMessage(json: string): void;
  subscribe(listener: (json: string) => void): Unsubscribe;
}
