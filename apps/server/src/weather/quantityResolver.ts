import { findTimeInterval, interpolateValue } from '@luffline/core';

import type { FieldSample } from './sampleFields';
import type { WeatherVariable } from './weatherRepository';

/** A scalar such as wave height, or a vector such as wind. */
export interface Quantity {
  variables: WeatherVariable[];
  /** A longer interval between two time steps is not interpolated. */
  maxIntervalMs: number;
}

interface QuantityValue {
  /** In the order of the quantity's `variables`. */
  components: number[];
  source: string;
}

export type QuantityResolver = (t: number) => QuantityValue | null;

interface TimeStep extends QuantityValue {
  t: number;
}

function createSampleKey({ model, validT, runT }: FieldSample, variable: WeatherVariable): string {
  return `${model} ${validT} ${runT} ${variable}`;
}

/** Orders by preference: the finest grid, then the latest run. */
function compareSamples(first: FieldSample, second: FieldSample): number {
  return (
    first.grid.latStepDeg - second.grid.latStepDeg ||
    second.runT - first.runT ||
    first.model.localeCompare(second.model)
  );
}

/**
 * Returns one series for each model, in order of preference. Each step comes from the latest run
 * that has every component.
 */
function listSeries(samples: FieldSample[], variables: WeatherVariable[]): TimeStep[][] {
  const values = new Map(
    samples.map((sample) => [createSampleKey(sample, sample.variable), sample.value]),
  );
  const stepsByModel = new Map<string, Map<number, TimeStep>>();
  for (const sample of samples.toSorted(compareSamples)) {
    const { model, validT, source } = sample;
    const steps = stepsByModel.get(model) ?? new Map<number, TimeStep>();
    const components = variables.flatMap(
      (variable) => values.get(createSampleKey(sample, variable)) ?? [],
    );
    if (components.length < variables.length || steps.has(validT)) continue;
    stepsByModel.set(model, steps.set(validT, { t: validT, components, source }));
  }
  return [...stepsByModel.values()].map((steps) =>
    [...steps.values()].sort((first, second) => first.t - second.t),
  );
}

function interpolateSeries(
  series: TimeStep[],
  t: number,
  maxIntervalMs: number,
): QuantityValue | null {
  const { from, to, fraction } = findTimeInterval(series, t);
  if (to.t === t) return to;
  const isOutsideSeries = from === to;
  if (isOutsideSeries || to.t - from.t > maxIntervalMs) return null;

  const components = from.components.map((value, componentIndex) =>
    interpolateValue(value, to.components[componentIndex], fraction),
  );
  return { components, source: to.source };
}

/** Interpolates in time within the best model that covers that time. It never extrapolates. */
export function createQuantityResolver(
  { variables, maxIntervalMs }: Quantity,
  samples: FieldSample[],
): QuantityResolver {
  const seriesList = listSeries(samples, variables);
  return (t) => {
    for (const series of seriesList) {
      const value = interpolateSeries(series, t, maxIntervalMs);
      if (value) return value;
    }
    return null;
  };
}
