import type { CoachContext } from '@luffline/protocol';

import type { Session } from '@/database/schema';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import type { SessionServices } from '../sessions';
import {
  launchAnswerReporter,
  launchCoachChat,
  type AnswerReporter,
  type CoachChat,
} from './coachChat';
import { loadCoachInput, type CoachSelection } from './coachInput';
import { createCoachContext } from './createCoachContext';

export interface CoachServices {
  chat: CoachChat;
  reporter: AnswerReporter;
}

interface CoachDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'settingsStore'
> {
  account: Pick<AccountServices, 'queue'>;
  sessions: Pick<SessionServices, 'analyzer'>;
}

export function launchCoachServices(dependencies: CoachDependencies): CoachServices {
  const { ports, repositories, account, sessions } = dependencies;

  async function loadContext(session: Session, selection: CoachSelection): Promise<CoachContext> {
    const report = await sessions.analyzer.loadReport(session);
    return createCoachContext(loadCoachInput(dependencies, session, report, selection));
  }

  return {
    chat: launchCoachChat({ ports, repositories, queue: account.queue, loadContext }),
    reporter: launchAnswerReporter(account.queue),
  };
}
