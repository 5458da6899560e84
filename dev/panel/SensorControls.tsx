import type { DevEnvironment } from '../entry/launchDevEnvironment';

export function SensorControls(_props: { environment: DevEnvironment }): null {
  return null;
}
