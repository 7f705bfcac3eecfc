import {
  type Activity,
  type ActivitySummary,
  buildDraftActivity,
  type HealthSummary,
  sortByKey,
  summarizeActivity,
} from '@crosscourt/domain';
import { useMemo } from 'react';

import { useUploadItems } from './uploads';
import { type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import { getActivitySpec, getRecentActivitiesSpec, getYearSummariesSpec } from '../api/activities';
import { useUserId } from '../context/AccountContext';
import type { UploadItem } from '../offline/uploadItems';

export const HOME_ACTIVITY_COUNT = 3;

/** How many activities Log activity draws its defaults and recent opponents from. */
export const FORM_HISTORY_LENGTH = 20;

export interface ActivityHistoryEntry extends ActivitySummary {
  health: HealthSummary | null;
}

/** A rejected save still applies while the player can fix it. A rejected deletion or late correction does not. */
function isApplicable({ operation, rejection }: UploadItem): boolean {
  return !rejection || (operation.type === 'saveActivity' && rejection.code !== 'match_already_settled');
}

function getQueuedActivities(uploadItems: UploadItem[], userId: string): Activity[] {
  return uploadItems
    .filter(isApplicable)
    .flatMap(({ operation }) =>
      operation.type === 'saveActivity' ? [buildDraftActivity(operation.input, userId)] : [],
    );
}

/** Leaves out the results that `userId` only recorded as an organiser. */
function getOwnQueuedActivities(uploadItems: UploadItem[], userId: string): Activity[] {
  return getQueuedActivities(uploadItems, userId).filter(({ participantIds }) =>
    participantIds.includes(userId),
  );
}

/** Returns true if a queued edit or deletion takes the place of the server's copy of `activityId`. */
function isReplacedByUpload(activityId: string, uploadItems: UploadItem[]): boolean {
  return uploadItems.some((item) => item.id === activityId && isApplicable(item));
}

/** Returns the activity as the server has it, whatever is waiting to upload. */
export function useUploadedActivity(activityId: string): QueryState<Activity | null> {
  return useLiveDocument(getActivitySpec(activityId));
}

/** Returns the activity as the player last saved it: a `draft` while a change is waiting to upload. */
export function useActivity(activityId: string): QueryState<Activity | null> {
  const query = useUploadedActivity(activityId);
  const draft = getQueuedActivities(useUploadItems(), useUserId()).find(({ id }) => id === activityId);
  return draft ? { ...query, data: draft } : query;
}

/** Returns the player's latest activities, newest first, including those waiting to upload. */
export function useRecentActivities(limit: number): QueryState<Activity[]> {
  const userId = useUserId();
  const uploadItems = useUploadItems();
  const query = useLiveList(getRecentActivitiesSpec(userId, limit));

  const drafts = getOwnQueuedActivities(uploadItems, userId);
  if (query.data === undefined && drafts.length === 0) return query;

  const uploaded = (query.data ?? []).filter(({ id }) => !isReplacedByUpload(id, uploadItems));
  return { ...query, data: sortByKey([...drafts, ...uploaded], ({ start }) => -start) };
}

/** Returns a summary of each of the player's activities, newest first, including those waiting to upload. */
export function useActivityHistory(): QueryState<ActivityHistoryEntry[]> {
  const userId = useUserId();
  const uploadItems = useUploadItems();
  const { data: years, error, refetch } = useLiveList(getYearSummariesSpec(userId));

  const data = useMemo(() => {
    if (years === undefined) return undefined;

    const drafts = getOwnQueuedActivities(uploadItems, userId).map((draft) => ({
      ...summarizeActivity(draft, userId),
      health: null,
    }));
    const uploaded = years
      .flatMap(({ activities = {}, health = {} }) =>
        Object.values(activities).map((summary) => ({ ...summary, health: health[summary.id] ?? null })),
      )
      .filter(({ id }) => !isReplacedByUpload(id, uploadItems));
    return sortByKey([...drafts, ...uploaded], ({ start }) => -start);
  }, [years, uploadItems, userId]);

  return { data, error, refetch };
}
