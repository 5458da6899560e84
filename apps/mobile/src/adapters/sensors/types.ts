import type { Ports } from '@/ports';

export type SensorAdapters = Pick<Ports, 'background' | 'location' | 'motion'>;
