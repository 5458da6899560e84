import { parseArgs } from 'node:util';

import type { SimulationFaults } from '../simulator';
import { parseNumberOption } from './arguments';
import { runTool } from './runTool';
import { getPracticeKind, reviewSimulation, type Trial } from './scoring/reviewSimulation';

const DEFAULT_SESSION_COUNT = 200;

const SCENARIOS: { faults: SimulationFaults; expectedKind?: string }[] = [
  { faults: {} },
  { faults: { slowTacksFrom: 'port' }, expectedKind: 'slowDirection' },
  { faults: { slowTacksFrom: 'starboard' }, expectedKind: 'slowDirection' },
  { faults: { slowTacksFrom: 'both' }, expectedKind: 'slowManoeuvres' },
  { faults: { sailingLowDeg: 10 }, expectedKind: 'sailingLow' },
  { faults: { overstandDeg: 20 }, expectedKind: 'overstand' },
];

function createTrial(seed: number, faults: SimulationFaults): Trial {
  // Multiples of the square roots of distinct primes cover their ranges evenly and independently.
  const selectValue = (prime: number, min: number, max: number): number =>
    min + ((seed * Math.sqrt(prime)) % 1) * (max - min);
  return {
    seed,
    faults,
    twsKn: selectValue(2, 5, 25),
    twdDeg: selectValue(3, 0, 360),
    twdErrorDeg: selectValue(5, -10, 10),
    speedFactor: selectValue(7, 0.88, 1),
    durationS: Math.round(selectValue(11, 3600, 5400)),
    // The start time selects the phase of the shifts and gusts.
    startT: Date.UTC(2026, 0, 1) + Math.round(selectValue(13, 0, 1e7)) * 1000,
  };
}

// Prints how often an injected fault is the debrief's practice item, and how often another habit is found.
runTool(() => {
  const { values } = parseArgs({
    options: { count: { type: 'string' }, 'first-seed': { type: 'string' } },
  });
  const sessionCount =
    parseNumberOption('count', values.count, 1, 100_000) ?? DEFAULT_SESSION_COUNT;
  const firstSeed = parseNumberOption('first-seed', values['first-seed'], 1, 1e9) ?? 1;

  return SCENARIOS.map(({ faults, expectedKind }) => {
    const debriefs = Array.from({ length: sessionCount }, (_, index) =>
      reviewSimulation(createTrial(firstSeed + index, faults)),
    );
    return {
      faults,
      sessionCount,
      topFindingCount:
        expectedKind &&
        debriefs.filter((debrief) => getPracticeKind(debrief) === expectedKind).length,
      unexpectedFindingCount: debriefs.filter(({ findings }) =>
        findings.some(({ kind }) => kind !== expectedKind),
      ).length,
    };
  });
});
