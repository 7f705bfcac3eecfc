import {
  ACTIVITY_TYPE_NAMES,
  type ActivityInput,
  getSinglesOpponentId,
  type Instant,
  isCompetitionSource,
  type MatchSource,
  nameSchema,
  type Note,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { randomUUID } from 'expo-crypto';

import { getFormOutcome } from './formSchema';
import type { ActivityFormValues } from './formValues';
import type { UploadOperation } from '../../../offline/uploadItems';
import { formatDate } from '../../../utils/formatDates';

interface SaveTarget {
  activityId: string;
  ownerId: string;
  editedAt: Instant;
  source: MatchSource | null;
}

function buildActivityInput(
  values: ActivityFormValues,
  { activityId, editedAt, source }: SaveTarget,
): ActivityInput {
  const { sport, type, start, durationMin, lineup } = values;
  const outcome = type === 'match' ? getFormOutcome(values) : null;
  const isExcludedFromRating = values.isExcludedFromRating && !isCompetitionSource(source);

  return {
    activityId,
    editedAt,
    sport,
    type,
    start,
    durationMin,
    location: nameSchema.parse(values.location),
    match: outcome && { ...lineup, ...outcome, isExcludedFromRating },
    source: outcome && source,
    isDistinctMatch: false,
  };
}

function buildNote(
  { sport, type, start, lineup, notes }: ActivityFormValues,
  { activityId, ownerId, editedAt }: SaveTarget,
): Note {
  const opponentId = getSinglesOpponentId(type === 'match' ? lineup : null, ownerId);

  return {
    id: randomUUID(),
    ownerId,
    title: `${SPORT_NAMES[sport]} ${ACTIVITY_TYPE_NAMES[type].toLowerCase()}, ${formatDate(start)}`,
    body: notes.trim(),
    tags: [],
    playerId: opponentId ?? null,
    activityId,
    updatedAt: editedAt,
  };
}

/** Converts a valid form. Its notes become a separate private note, because opponents can read the activity. */
export function buildOperations(values: ActivityFormValues, target: SaveTarget): UploadOperation[] {
  const operations: UploadOperation[] = [{ type: 'saveActivity', input: buildActivityInput(values, target) }];
  if (values.notes.trim() !== '') operations.push({ type: 'saveNote', note: buildNote(values, target) });
  return operations;
}
