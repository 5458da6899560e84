import type { Unsubscribe } from './subscription';

export interface AppStatePort {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkPort {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
