import {
  type AppLink,
  type CommandInput,
  getMembershipId,
  type GroupRole,
  type LinkResolution,
} from '@crosscourt/domain';
import type { CollectionReference } from 'firebase-admin/firestore';

import type { CommandContext } from '../core/context';

type LinkResolver = (context: CommandContext, id: string) => Promise<LinkResolution>;

const AVAILABLE: LinkResolution = { status: 'available' };
const DELETED: LinkResolution = { status: 'deleted' };
const MEMBERS_ONLY: LinkResolution = { status: 'members_only', joinableGroup: null };

async function readDocument<Data>(
  collection: CollectionReference<Data>,
  id: string,
): Promise<Data | undefined> {
  return (await collection.doc(id).get()).data();
}

async function getCallerRole(
  { collections, userId }: CommandContext,
  groupId: string | null,
): Promise<GroupRole | null> {
  if (groupId === null) return null;
  const membership = await readDocument(collections.memberships, getMembershipId(groupId, userId));
  return membership?.role ?? null;
}

/** Resolves a target that every member of `groupId` can read. An invite-only group is never named. */
async function resolveForMembers(context: CommandContext, groupId: string): Promise<LinkResolution> {
  const [group, role] = await Promise.all([
    readDocument(context.collections.groups, groupId),
    getCallerRole(context, groupId),
  ]);
  if (!group) return DELETED;
  if (role !== null) return AVAILABLE;
  if (!group.isListed) return MEMBERS_ONLY;

  const { id, name, sport, memberCount } = group;
  return { status: 'members_only', joinableGroup: { id, name, sport, memberCount } };
}

/** Resolves a target that only the admins of `groupId` can read, so joining would not help. */
async function resolveForAdmins(context: CommandContext, groupId: string | null): Promise<LinkResolution> {
  return (await getCallerRole(context, groupId)) === 'admin' ? AVAILABLE : MEMBERS_ONLY;
}

/** Each resolver mirrors the read rule of its collection in firestore.rules. */
const LINK_RESOLVERS: Record<AppLink['type'], LinkResolver> = {
  group: resolveForMembers,
  async ladder(context, ladderId) {
    const ladder = await readDocument(context.collections.ladders, ladderId);
    return ladder ? resolveForMembers(context, ladder.groupId) : DELETED;
  },
  async post(context, postId) {
    const post = await readDocument(context.collections.posts, postId);
    return post ? resolveForMembers(context, post.groupId) : DELETED;
  },
  async tournament(context, tournamentId) {
    const tournament = await readDocument(context.collections.tournaments, tournamentId);
    if (!tournament) return DELETED;
    return tournament.state === 'draft' ? resolveForAdmins(context, tournament.groupId) : AVAILABLE;
  },
  async match(context, activityId) {
    const activity = await readDocument(context.collections.activities, activityId);
    if (!activity) return DELETED;

    const isConfirmedMatch = activity.type === 'match' && activity.status === 'confirmed';
    const isReadable = isConfirmedMatch || activity.participantIds.includes(context.userId);
    return isReadable ? AVAILABLE : resolveForAdmins(context, activity.groupId);
  },
  async thread({ collections, userId }, threadId) {
    const thread = await readDocument(collections.threads, threadId);
    if (thread?.memberIds.includes(userId)) return AVAILABLE;
    // The id of a one-to-one thread derives from its members, so outsiders must not learn that it exists.
    return thread?.session ? MEMBERS_ONLY : DELETED;
  },
  profile: async ({ collections }, userId) =>
    (await readDocument(collections.users, userId)) ? AVAILABLE : DELETED,
  session: async ({ collections }, sessionId) =>
    (await readDocument(collections.openSessions, sessionId)) ? AVAILABLE : DELETED,
  // Codes are checked only by the commands that count wrong guesses.
  invite: () => Promise.resolve(AVAILABLE),
};

export function resolveLink(
  context: CommandContext,
  { link }: CommandInput<'resolveLink'>,
): Promise<LinkResolution> {
  return LINK_RESOLVERS[link.type](context, link.id);
}
