import type { Unsubscribe } from './subscription';

export interface AppStatePort {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
