import FitParser from 'fit-file-parser';

import { KN_PER_SPEED_UNIT } from '../../geometry';
import { createTrackPoint } from '../../track/channels';
import { addPoint, createPointList, type FileContent, type Reader } from '../fileContent';
import { createFitBatcher } from './fitBatches';

type FitData = Awaited<ReturnType<FitParser['parseAsync']>>;

/** Reads the positions and speeds of a FIT activity. A timer stop starts another segment. */
export function createFitReader(content: FileContent): Reader<Uint8Array> {
  // `force` skips the CRC, which a batch does not have.
  const parser = new FitParser({ force: true, speedUnit: 'm/s' });
  const list = createPointList();
  const stopTs: number[] = [];
  let segmentIndex = 0;

  function readMessages({ events = [], records = [] }: FitData): void {
    for (const { event, event_type: eventType, timestamp } of events) {
      const isStop = eventType === 'stop' || eventType === 'stop_all';
      if (event === 'timer' && isStop && timestamp) stopTs.push(Number(timestamp));
    }
    for (const record of records) {
      const t = Number(record.timestamp);
      while (stopTs[segmentIndex] < t) segmentIndex += 1;
      const point = createTrackPoint(t, Number(record.position_lat), Number(record.position_long));
      point.sogKn = Number(record.enhanced_speed ?? record.speed) * KN_PER_SPEED_UNIT.mps;
      point.segmentIndex = segmentIndex;
      addPoint(content, list, point);
    }
  }

  return createFitBatcher(content, (file) => {
    try {
      parser.parse(file, (message, data) => {
        if (!data) throw new Error(message);
        readMessages(data);
      });
    } catch {
      content.damage = 'corrupt';
    }
  });
}
