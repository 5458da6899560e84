import type { DevEnvironment } from '../entry/launchDevEnvironment';

export function SampleDataControls(_props: { environment: DevEnvironment }): null {
  return null;
}
