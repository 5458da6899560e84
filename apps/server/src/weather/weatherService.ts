import {
  calculateDirectionDeg,
  HOUR_MS,
  METRES_PER_SECOND_PER_KN,
  normalizeDeg,
  roundToDecimals,
  type Position,
} from '@luffline/core';
import type { MarineQuery, MarineResponse, WindQuery, WindResponse } from '@luffline/protocol';

import { createQuantityResolver, type Quantity, type QuantityResolver } from './quantityResolver';
import { sampleFields } from './sampleFields';
import type { WeatherRepository } from './weatherRepository';

const MARINE_STEP_MS = HOUR_MS / 2;
const DECIMAL_COUNT = 2;

const WIND: Quantity = { variables: ['windEast', 'windNorth'], maxIntervalMs: 6 * HOUR_MS };
const WAVES: Quantity = { variables: ['waveHeight'], maxIntervalMs: 6 * HOUR_MS };
// A tidal stream reverses in six hours.
const CURRENT: Quantity = {
  variables: ['currentEast', 'currentNorth'],
  maxIntervalMs: 3 * HOUR_MS,
};

/** Each list is empty where the store has no coverage. */
export interface WeatherService {
  /** Returns one item, for `t`. */
  listWind(query: WindQuery): Promise<WindResponse>;
  /** Returns an item for `from`, `to`, and each whole half hour between, where it has a value. */
  listMarine(query: MarineQuery): Promise<MarineResponse>;
}

/** Converts components in metres per second to a speed, and the direction that they point to. */
function convertToSpeedAndDirection([east, north]: number[]): {
  speedKn: number;
  directionDeg: number;
} {
  return {
    speedKn: roundToDecimals(Math.hypot(east, north) / METRES_PER_SECOND_PER_KN, DECIMAL_COUNT),
    directionDeg: normalizeDeg(roundToDecimals(calculateDirectionDeg(east, north), DECIMAL_COUNT)),
  };
}

function listMarineTimes(from: number, to: number): number[] {
  const times = new Set([from]);
  const firstStepT = Math.ceil(from / MARINE_STEP_MS) * MARINE_STEP_MS;
  for (let t = firstStepT; t < to; t += MARINE_STEP_MS) times.add(t);
  return [...times.add(to)];
}

export function createWeatherService(repository: WeatherRepository): WeatherService {
  async function loadResolver(
    quantity: Quantity,
    position: Position,
    from: number,
    to: number,
  ): Promise<QuantityResolver> {
    const { variables, maxIntervalMs } = quantity;
    const fields = await repository.listFields(variables, from - maxIntervalMs, to + maxIntervalMs);
    return createQuantityResolver(quantity, await sampleFields(repository, fields, position));
  }

  return {
    async listWind({ t, ...position }) {
      const resolveWind = await loadResolver(WIND, position, t, t);
      const wind = resolveWind(t);
      if (!wind) return [];
      // Wind is named for where it comes from, which is opposite to its velocity.
      const { speedKn, directionDeg } = convertToSpeedAndDirection(
        wind.components.map((value) => -value),
      );
      return [{ t, twdDeg: directionDeg, twsKn: speedKn }];
    },

    async listMarine({ from, to, ...position }) {
      const [resolveWaves, resolveCurrent] = await Promise.all([
        loadResolver(WAVES, position, from, to),
        loadResolver(CURRENT, position, from, to),
      ]);
      return listMarineTimes(from, to).flatMap((t) => {
        const waves = resolveWaves(t);
        const current = resolveCurrent(t);
        if (!waves && !current) return [];
        const currentVector = current && convertToSpeedAndDirection(current.components);
        const sources = new Set([waves, current].flatMap((value) => value?.source ?? []));
        return {
          t,
          // GRIB packing can round a calm sea to just below 0.
          waveHeightM: waves && Math.max(0, roundToDecimals(waves.components[0], DECIMAL_COUNT)),
          currentSpeedKn: currentVector && currentVector.speedKn,
          currentDirDeg: currentVector && currentVector.directionDeg,
          source: [...sources].join('; '),
        };
      });
    },
  };
}
