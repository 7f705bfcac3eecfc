import type { Activity, MatchActivity, YearSummary } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

export function getActivitySpec(activityId: string): DocumentSpec<Activity> {
  return { path: `activities/${activityId}` };
}

export function getRecentActivitiesSpec(userId: string, limit: number): ListSpec<Activity> {
  return {
    path: 'activities',
    filters: [['participantIds', 'array-contains', userId]],
    order: [['start', 'desc']],
    limit,
  };
}

export function getUnconfirmedMatchesSpec(userId: string): ListSpec<MatchActivity> {
  return {
    path: 'activities',
    filters: [
      ['participantIds', 'array-contains', userId],
      ['status', 'in', ['pending', 'disputed']],
    ],
    order: [['start', 'desc']],
    limit: 50,
  };
}

export function getYearSummariesSpec(userId: string): ListSpec<YearSummary> {
  return { path: `users/${userId}/activitySummaries`, order: [['id', 'desc']], limit: 100 };
}
