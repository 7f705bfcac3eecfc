import type { CoachMessage, CoachQuestion } from '@crosscourt/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { OUTBOX_KEY_PREFIX } from '../offline/outboxKeys';

const OUTBOX_KEY = [OUTBOX_KEY_PREFIX, 'coachQuestions'];

interface CoachOutbox {
  unsentQuestions: CoachQuestion[];
  addQuestion: (question: CoachQuestion) => void;
}

/** Holds each question in the persisted query cache until `storedMessages` includes it. */
export function useCoachOutbox(storedMessages: readonly CoachMessage[]): CoachOutbox {
  const queryClient = useQueryClient();
  const { data: questions = [] } = useQuery<CoachQuestion[]>({ queryKey: OUTBOX_KEY, queryFn: skipToken });

  const storedIds = storedMessages.map(({ id }) => id);
  const deliveredId = questions.find(({ id }) => storedIds.includes(id))?.id;
  useEffect(() => {
    if (deliveredId === undefined) return;
    queryClient.setQueryData<CoachQuestion[]>(OUTBOX_KEY, (items) =>
      items?.filter(({ id }) => id !== deliveredId),
    );
  }, [queryClient, deliveredId]);

  function addQuestion(question: CoachQuestion): void {
    queryClient.setQueryData<CoachQuestion[]>(OUTBOX_KEY, (items = []) => [...items, question]);
  }

  return { unsentQuestions: questions.filter(({ id }) => !storedIds.includes(id)), addQuestion };
}
