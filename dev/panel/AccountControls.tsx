import type { DevEnvironment } from '../entry/launchDevEnvironment';

export function AccountControls(_props: { environment: DevEnvironment }): null {
  return null;
}
