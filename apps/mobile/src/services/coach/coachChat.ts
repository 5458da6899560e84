import {
  coachResponseSchema,
  MAX_COACH_MODEL_TIMEOUT_S,
  MAX_COACH_TURN_COUNT,
  questionTextSchema,
  type AnswerReportRequest,
  type CoachContext,
  type CoachRequest,
} from '@luffline/protocol';

import type { CoachMessage, Session } from '@/database/schema';

import type { ApiClient } from '../api/apiClient';
import type { QueuedRequest } from '../api/requestChannel';
import type { RequestQueue } from '../api/requestQueue';
import type { ServiceContext } from '../context';
import type { CoachSelection } from './coachInput';
import { resolveRival } from './resolveRival';

const REQUEST_TIMEOUT_MS = (MAX_COACH_MODEL_TIMEOUT_S + 10) * 1000;

/** The values are read when the question is sent, so they reflect edits made while offline. */
interface QuestionPayload {
  sessionId: string;
  questionId: string;
  raceId: string | null;
}

/** A question with its answer. */
export interface Turn {
  question: CoachMessage;
  answer: CoachMessage | null;
  /** Null once answered, and for an unanswered question that was synced from another device. */
  request: QueuedRequest<QuestionPayload> | null;
}

/** Each session has one thread. A question is about the race of `raceId` unless it names another. */
export interface CoachChat {
  /** Oldest first. */
  listTurns(sessionId: string): Turn[];
  /** Stores and queues the question. */
  askQuestion(sessionId: string, text: string, raceId?: string | null): void;
  retryQuestion(turn: Turn): void;
  /** Only for a turn without an answer. */
  removeQuestion(turn: Turn): void;
}

interface ChatDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  queue: RequestQueue;
  loadContext(session: Session, selection: CoachSelection): Promise<CoachContext>;
}

function selectRecentTurns(turns: Turn[]): CoachRequest['recentTurns'] {
  return turns
    .flatMap(({ question, answer }) =>
      answer ? { question: question.text, answer: answer.text } : [],
    )
    .slice(-MAX_COACH_TURN_COUNT);
}

export function launchCoachChat({
  ports,
  repositories,
  queue,
  loadContext,
}: ChatDependencies): CoachChat {
  const { coachMessages, sessions, runTransaction } = repositories;
  const requests = queue.registerHandler({
    kind: 'coach',
    access: 'pro',
    handleRequest: sendQuestion,
  });

  function listTurns(sessionId: string): Turn[] {
    const messages = coachMessages.listRecords(sessionId);
    const answersByQuestionId = new Map(messages.map((message) => [message.questionId, message]));
    const requestsByQuestionId = new Map(
      requests.listRequests().map((request) => [request.key, request]),
    );
    return messages
      .filter(({ role }) => role === 'user')
      .map((question) => ({
        question,
        answer: answersByQuestionId.get(question.id) ?? null,
        request: requestsByQuestionId.get(question.id) ?? null,
      }));
  }

  /** Returns null if the question has been answered or removed. */
  function findOpenQuestion({ sessionId, questionId }: QuestionPayload): CoachMessage | null {
    const turn = listTurns(sessionId).find(({ question }) => question.id === questionId);
    return turn && !turn.answer ? turn.question : null;
  }

  async function sendQuestion(payload: QuestionPayload, api: ApiClient): Promise<void> {
    const { sessionId, questionId, raceId } = payload;
    const session = sessions.findSession(sessionId);
    const question = findOpenQuestion(payload);
    if (session?.deletedAt !== null || !question) return;

    const recentTurns = selectRecentTurns(
      listTurns(sessionId).filter((turn) => turn.question.createdAt < question.createdAt),
    );
    const questions = [...recentTurns.map((turn) => turn.question), question.text];
    const { texts, rivalSessionId } = resolveRival(repositories, sessionId, questions);
    const body: CoachRequest = {
      questionId,
      question: texts[recentTurns.length],
      recentTurns: recentTurns.map((turn, index) => ({ ...turn, question: texts[index] })),
      ...(await loadContext(session, { selectedRaceId: raceId, rivalSessionId })),
    };
    const { answer, source } = await api.sendRequest({
      method: 'POST',
      path: '/coach',
      body,
      timeoutMs: REQUEST_TIMEOUT_MS,
      responseSchema: coachResponseSchema,
    });
    if (!findOpenQuestion(payload)) return;

    coachMessages.saveRecord({
      // Derived, so that two devices that send one question store the same answer.
      id: `${questionId}:answer`,
      sessionId,
      role: 'coach',
      text: answer,
      questionId,
      answerSource: source,
      createdAt: ports.clock.getTimeMs(),
    });
  }

  function enqueueQuestion({ id, sessionId }: CoachMessage, raceId: string | null): void {
    requests.enqueueRequest(id, { sessionId, questionId: id, raceId });
  }

  return {
    listTurns,

    askQuestion(sessionId, text, raceId = null) {
      const previousCreatedAt = listTurns(sessionId).at(-1)?.question.createdAt ?? 0;
      const question: CoachMessage = {
        id: ports.ids.createId(),
        sessionId,
        role: 'user',
        text: questionTextSchema.parse(text),
        questionId: null,
        answerSource: null,
        // The thread stays in order even if another device's clock is ahead.
        createdAt: Math.max(ports.clock.getTimeMs(), previousCreatedAt + 1),
      };
      runTransaction(() => {
        coachMessages.saveRecord(question);
        enqueueQuestion(question, raceId);
      });
    },

    retryQuestion: ({ question, request }) =>
      enqueueQuestion(question, request?.payload.raceId ?? null),

    removeQuestion: ({ question }) =>
      runTransaction(() => {
        requests.cancelRequest(question.id);
        coachMessages.deleteRecord(question);
      }),
  };
}

export interface AnswerReporter {
  /** Queues the report for the server's operator. It replaces an earlier one on the same answer. */
  reportAnswer(report: AnswerReportRequest): void;
}

export function launchAnswerReporter(queue: RequestQueue): AnswerReporter {
  const requests = queue.registerHandler<AnswerReportRequest>({
    kind: 'answerReport',
    access: 'account',
    handleRequest: (body, api) => api.sendRequest({ method: 'POST', path: '/coach/reports', body }),
  });
  return { reportAnswer: (report) => requests.enqueueRequest(report.questionId, report) };
}
