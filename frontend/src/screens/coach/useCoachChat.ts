import { COACH_PLAN_PROMPT, COACH_REVIEW_PROMPT, type CoachQuestion, type Sport } from '@crosscourt/domain';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';

import { useCoachConsent } from './useCoachConsent';
import { type ChatTurn, type NewCoachQuestion, useCoachConversation } from '../../hooks/coach';
import type { ListState } from '../../hooks/useLiveQuery';

const GENERAL_TOPIC = { opponentId: null, sport: null };

export interface CoachChatController {
  turnsQuery: ListState<ChatTurn>;
  draftText: string;
  setDraftText: (text: string) => void;
  /** The opponent of today's latest question. Typed questions are about them until the topic is cleared. */
  topicOpponentId: string | null;
  clearTopic: () => void;
  askTypedQuestion: (text: string) => void;
  askForReview: () => void;
  askForPlan: (opponentId: string, sport?: Sport) => void;
  retryQuestion: (question: CoachQuestion) => void;
  showDisclosure: () => void;
}

/** Holds the chat's draft and topic, and asks for consent before any question is sent. */
export function useCoachChat(): CoachChatController {
  const { turnsQuery, askQuestion, retryQuestion } = useCoachConversation();
  const { ensureConsent, showDisclosure } = useCoachConsent();
  const [draftText, setDraftText] = useState('');
  const [closedQuestionId, setClosedQuestionId] = useState<string>();

  const latestQuestion = turnsQuery.data?.[0]?.question;
  const isFollowUp =
    latestQuestion && latestQuestion.id !== closedQuestionId && isToday(latestQuestion.createdAt);
  const topic = isFollowUp
    ? { opponentId: latestQuestion.opponentId, sport: latestQuestion.sport }
    : GENERAL_TOPIC;

  function askTypedQuestion(text: string): void {
    ensureConsent(() => {
      askQuestion({ ...topic, kind: 'typed', text });
      setDraftText('');
    });
  }

  function askQuickPrompt(question: NewCoachQuestion): void {
    ensureConsent(() => askQuestion(question));
  }

  return {
    turnsQuery,
    draftText,
    setDraftText,
    topicOpponentId: topic.opponentId,
    clearTopic: () => setClosedQuestionId(latestQuestion?.id),
    askTypedQuestion,
    askForReview: () => askQuickPrompt({ kind: 'review', text: COACH_REVIEW_PROMPT, ...GENERAL_TOPIC }),
    askForPlan: (opponentId, sport) =>
      askQuickPrompt({ kind: 'plan', text: COACH_PLAN_PROMPT, opponentId, sport: sport ?? null }),
    retryQuestion: (question) => ensureConsent(() => retryQuestion(question)),
    showDisclosure,
  };
}
