import type { Unsubscribe } from './subscription';

export interface NetworkPort {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
