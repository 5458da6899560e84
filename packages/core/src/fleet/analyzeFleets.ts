import { analyzeSession } from '../analysis/analyzeSession';
import type { SessionInput } from '../analysis/types';
import { runToCompletion } from '../steps/runToCompletion';
import { planFleets, selectFleetInput } from './planFleets';
import { createFleetReport } from './results/createFleetReport';
import { measureMember } from './results/measureMember';
import { downsampleSession } from './downsample';
import type { FleetReport } from './types';

export interface FleetMember {
  sessionId: string;
  input: SessionInput;
}

/** Runs every stage for sessions that are in memory. The app runs them one session at a time. */
export function analyzeFleets(
  members: FleetMember[],
): { sessionIds: string[]; report: FleetReport }[] {
  const sessions = members.map(({ sessionId, input }) =>
    runToCompletion(downsampleSession(sessionId, input)),
  );
  return runToCompletion(planFleets(sessions)).map((plan) => {
    const measuredRaces = members
      .filter(({ sessionId }) => plan.sessionIds.includes(sessionId))
      .flatMap(({ sessionId, input }) => {
        const analysis = analyzeSession({ ...input, ...selectFleetInput(plan, sessionId) });
        return runToCompletion(measureMember(sessionId, analysis));
      });
    return {
      sessionIds: plan.sessionIds,
      report: runToCompletion(createFleetReport(plan, measuredRaces)),
    };
  });
}
