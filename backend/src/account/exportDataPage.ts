import type { CommandInput, CommandOutput, ExportSection } from '@crosscourt/domain';
import { type DocumentData, FieldPath, type Query } from 'firebase-admin/firestore';

import type { CommandContext } from '../core/context';
import { getReports } from '../moderation/reportStore';
import { getPhotoRef } from '../users/photos';

/** Keeps a page of the longest notes within the size limit of a response. */
const PAGE_SIZE = 200;

function buildSectionQueries(context: CommandContext): Record<ExportSection, Query> {
  const { firestore, collections, userId } = context;

  return {
    profile: collections.users.where('id', '==', userId),
    photo: getPhotoRef(context, userId).parent.select('jpeg'),
    settingsAndContacts: collections.getSettingsRef(userId).parent,
    activities: collections.activities.where('participantIds', 'array-contains', userId),
    notes: collections.getNotes(userId),
    healthSamples: collections.getHealthSamples(userId),
    coachMessages: collections.getCoachMessages(userId),
    notifications: collections.getNotifications(userId),
    memberships: collections.memberships.where('userId', '==', userId),
    challenges: collections.challenges.where('playerIds', 'array-contains', userId),
    sessions: collections.openSessions.where('players', 'array-contains', userId),
    posts: collections.posts.where('authorId', '==', userId),
    comments: collections.comments.where('authorId', '==', userId),
    reactions: collections.posts.where('reactionUserIds', 'array-contains', userId).select('id'),
    messages: firestore.collectionGroup('messages').where('senderId', '==', userId),
    proposals: collections.proposals.where('memberIds', 'array-contains', userId),
    reports: getReports(context).where('reporterId', '==', userId),
  };
}

function encodeBytesAsBase64(data: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      Buffer.isBuffer(value) ? value.toString('base64') : value,
    ]),
  );
}

export async function exportDataPage(
  context: CommandContext,
  { section, cursor }: CommandInput<'exportDataPage'>,
): Promise<CommandOutput<'exportDataPage'>> {
  const query = buildSectionQueries(context)[section].orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const { docs } = await (cursor === null ? query : query.startAfter(context.firestore.doc(cursor))).get();

  return {
    documents: docs.map((document) => encodeBytesAsBase64(document.data())),
    nextCursor: docs[PAGE_SIZE - 1]?.ref.path ?? null,
  };
}
