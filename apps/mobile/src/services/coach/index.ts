import { reviewSession, type SessionReview } from '@luffline/core';

import type { Session } from '@/database/schema';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import type { SessionServices } from '../sessions';
import { launchAnswerReporter, type AnswerReporter } from './answerReporter';
import { launchCoachChat, type CoachChat } from './coachChat';
import { loadCoachInput, type CoachInput } from './coachInput';
import { createCoachContext } from './createCoachContext';

export interface CoachServices {
  chat: CoachChat;
  reporter: AnswerReporter;
  /** Returns the findings of a finished session or one of its races. Blocks on its analysis. */
  getReview(session: Session, raceId: string | null): SessionReview;
}

interface CoachDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  account: Pick<AccountServices, 'queue'>;
  sessions: Pick<SessionServices, 'analyzer'>;
}

export function launchCoachServices({
  ports,
  repositories,
  account,
  sessions,
}: CoachDependencies): CoachServices {
  function loadInput(session: Session, raceId: string | null): CoachInput {
    return loadCoachInput(repositories, sessions.analyzer, session, raceId);
  }

  return {
    chat: launchCoachChat({
      ports,
      repositories,
      queue: account.queue,
      loadContext: (session, raceId) => createCoachContext(loadInput(session, raceId)),
    }),
    reporter: launchAnswerReporter(account.queue),
    getReview: (session, raceId) => reviewSession(loadInput(session, raceId)),
  };
}
