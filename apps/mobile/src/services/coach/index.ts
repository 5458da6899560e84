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
  };
}
