import type { InstrumentChannels } from '@luffline/core';

import type { SensorPoint } from '@/store/liveStore';

/** The boat's sensors are fixed to the hull, so they win. The phone's GPS stays with its position. */
export function mergeChannels(point: SensorPoint, channels: InstrumentChannels): SensorPoint {
  const cogDeg = point.cogDeg ?? channels.cogDeg;
  return {
    ...point,
    ...channels,
    sogKn: point.sogKn ?? channels.sogKn,
    cogDeg,
    headingDeg: channels.headingDeg ?? point.headingDeg ?? cogDeg,
    heelDeg: channels.heelDeg ?? point.heelDeg,
    pitchDeg: channels.pitchDeg ?? point.pitchDeg,
  };
}
