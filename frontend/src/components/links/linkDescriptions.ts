import type { AppLink } from '@crosscourt/domain';

const LINK_TARGET_NOUNS: Record<AppLink['type'], string> = {
  group: 'group',
  ladder: 'ladder',
  tournament: 'tournament',
  match: 'match',
  profile: 'profile',
  session: 'session',
  post: 'post',
  thread: 'chat',
  invite: 'invitation',
};

const RESTRICTION_MESSAGES: Partial<Record<AppLink['type'], string>> = {
  group: 'This group is invite-only. Ask a member for an invitation.',
  tournament: 'Only the group’s organisers can see this tournament until it opens.',
  match: 'Only its players can see this until the score is confirmed.',
  thread: 'This chat is for the players in its session.',
};

export function getLinkTargetNoun({ type }: AppLink): string {
  return LINK_TARGET_NOUNS[type];
}

export function describeDeletedTarget(link: AppLink): string {
  return `This ${getLinkTargetNoun(link)} has been removed.`;
}

/** Explains "Members only" where there is no listed group to join. */
export function describeRestrictedTarget(link: AppLink): string {
  return (
    RESTRICTION_MESSAGES[link.type] ??
    `This ${getLinkTargetNoun(link)} is in an invite-only group. Ask a member for an invitation.`
  );
}
