import { randomInt } from 'node:crypto';

import { generateInviteCode } from '@crosscourt/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext, TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

/** The group or player that a code belongs to. Stored at `inviteCodes/{code}`, for the server only. */
export interface InviteOwner {
  type: 'group' | 'player';
  id: string;
}

/** Stored at `groups/{id}/private/invite` and `users/{id}/private/invite`, for the server only. */
interface InviteDetails {
  inviteCode: string;
  /** Present for a group: the user id of its creator. */
  createdBy?: string;
}

const OWNER_COLLECTION_NAMES = { group: 'groups', player: 'users' };

export function getInviteCodes({ firestore }: ServerContext): CollectionReference<InviteOwner> {
  return getCollection(firestore, 'inviteCodes');
}

export function getInviteDetailsRef(
  { firestore }: ServerContext,
  { type, id }: InviteOwner,
): DocumentReference<InviteDetails> {
  return getCollection<InviteDetails>(firestore, `${OWNER_COLLECTION_NAMES[type]}/${id}/private`).doc(
    'invite',
  );
}

export async function findInviteCode(
  context: TransactionContext,
  owner: InviteOwner,
): Promise<string | null> {
  const details = await getDocument(context.transaction, getInviteDetailsRef(context, owner));
  return details?.inviteCode ?? null;
}

/** Stores and returns a new code for `owner`. A collision fails the transaction and overwrites nothing. */
export function createInviteCode(context: TransactionContext, owner: InviteOwner): string {
  const inviteCode = generateInviteCode((length) => randomInt(length));

  context.transaction.create(getInviteCodes(context).doc(inviteCode), owner);
  context.transaction.set(getInviteDetailsRef(context, owner), { inviteCode }, { merge: true });
  return inviteCode;
}

/** Deletes the code and details of `owner`. It reads first, so it must precede the transaction's writes. */
export async function deleteInvite(context: TransactionContext, owner: InviteOwner): Promise<void> {
  const inviteCode = await findInviteCode(context, owner);
  if (inviteCode === null) return;

  context.transaction.delete(getInviteCodes(context).doc(inviteCode));
  context.transaction.delete(getInviteDetailsRef(context, owner));
}
