import {
  type AskCoachInput,
  buildCoachTurns,
  COACH_STALL_TIMEOUT_MS,
  type CoachChatState,
  type CoachQuestion,
  type CoachTurn,
  type CoachTurnStatus,
  createCoachQuestion,
  getCoachTurnStatus,
} from '@crosscourt/domain';
import { randomUUID } from 'expo-crypto';
import { useContext, useEffect, useState } from 'react';

import { useCoachOutbox } from './coachOutbox';
import { type ListState, useLiveList } from './useLiveQuery';
import { useIsOnline } from './useNetwork';
import { useOnlineMutation } from './useOnlineMutation';
import { askCoach, getCoachMessagesSpec } from '../api/coach';
import { useUserId } from '../context/AccountContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../utils/errorMessages';
import { showErrorToast } from '../utils/feedback';

export interface ChatTurn extends CoachTurn {
  status: CoachTurnStatus;
  /** Why the latest call for this question from this phone failed. */
  error: Error | null;
}

export type NewCoachQuestion = Omit<AskCoachInput, 'id'>;

interface CoachConversation {
  /** Newest first. */
  turnsQuery: ListState<ChatTurn>;
  askQuestion: (content: NewCoachQuestion) => void;
  retryQuestion: (question: CoachQuestion) => void;
}

/** Returns true once `progressKey` has stayed the same for `COACH_STALL_TIMEOUT_MS`. */
function useIsStalled(progressKey: string): boolean {
  const [stalledKey, setStalledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setStalledKey(progressKey), COACH_STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [progressKey]);

  return stalledKey === progressKey;
}

export function useCoachConversation(): CoachConversation {
  const { firebase } = useServices();
  const userId = useUserId();
  const messagesQuery = useLiveList(getCoachMessagesSpec(userId));
  const messages = messagesQuery.data ?? [];
  const { unsentQuestions, addQuestion } = useCoachOutbox(messages);

  const [errors, setErrors] = useState<Record<string, Error | null>>({});
  const request = useOnlineMutation((question: CoachQuestion) => askCoach(firebase, question), {
    onError(error, question) {
      setErrors((current) => ({ ...current, [question.id]: error }));
      if (getErrorCode(error) === 'offline') showErrorToast(error);
    },
  });

  const turns = buildCoachTurns([...unsentQuestions, ...messages]);
  const serverTime = Math.max(0, ...turns.map(({ reply }) => reply?.updatedAt ?? 0));
  // A screen out of view receives no snapshots, so returning to it restarts the stall timeout.
  const isFocused = useContext(ScreenFocusContext);
  const chatState: CoachChatState = {
    isOnline: useIsOnline(),
    isStalled: useIsStalled(`${request.submittedAt}/${serverTime}/${isFocused}`),
    awaitedQuestionId: request.isError ? null : (request.variables?.id ?? null),
    serverTime,
  };

  function sendQuestion(question: CoachQuestion): void {
    setErrors((current) => ({ ...current, [question.id]: null }));
    request.mutate(question);
  }

  function askQuestion(content: NewCoachQuestion): void {
    // The question must sort last even if the phone's clock is behind the server's.
    const createdAt = Math.max(Date.now(), (turns[0]?.question.createdAt ?? 0) + 1);
    const question = createCoachQuestion({ ...content, id: randomUUID() }, userId, createdAt);
    sendQuestion(question);
    addQuestion(question);
  }

  const chatTurns = turns.map((turn) => ({
    ...turn,
    status: getCoachTurnStatus(turn, chatState),
    error: errors[turn.question.id] ?? null,
  }));
  const hasLoaded = messagesQuery.data !== undefined || chatTurns.length > 0;
  return {
    turnsQuery: { ...messagesQuery, data: hasLoaded ? chatTurns : undefined },
    askQuestion,
    retryQuestion: sendQuestion,
  };
}
