import { randomUUID } from 'node:crypto';

import { type CommandInput, idSchema } from '@crosscourt/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { HttpsFunction, Request } from 'firebase-functions/https';

import { getCollection } from '../core/collections';
import { type CommandContext, runTransaction, type ServerContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';

interface Photo {
  /** The unguessable part of the URL. It changes with the photo, so responses can be cached. */
  token: string;
  jpeg: Buffer;
}

export function getPhotoRef({ firestore }: ServerContext, userId: string): DocumentReference<Photo> {
  return getCollection<Photo>(firestore, `users/${userId}/photos`).doc('profile');
}

export async function setPhoto(
  commandContext: CommandContext,
  { jpegBase64 }: CommandInput<'setPhoto'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, functionsBaseUrl } = context;
    const userRef = collections.users.doc(userId);
    await getRequiredDocument(transaction, userRef);

    if (jpegBase64 === null) {
      transaction.delete(getPhotoRef(context, userId));
      transaction.update(userRef, { photoUrl: null });
      return;
    }

    const token = randomUUID();
    transaction.set(getPhotoRef(context, userId), { token, jpeg: Buffer.from(jpegBase64, 'base64') });
    transaction.update(userRef, { photoUrl: `${functionsBaseUrl}/photo/${userId}/${token}` });
  });
}

/** Serves `/{userId}/{token}`. */
export async function servePhoto(
  context: ServerContext,
  request: Request,
  response: Parameters<HttpsFunction>[1],
): Promise<void> {
  const [userIdSegment, token] = request.path.split('/').slice(-2);
  const userId = idSchema.safeParse(userIdSegment).data;
  const photo = userId ? (await getPhotoRef(context, userId).get()).data() : undefined;

  if (!photo || photo.token !== token) {
    response.sendStatus(404);
    return;
  }
  response
    .set({ 'Cache-Control': 'private, max-age=31536000, immutable', 'X-Content-Type-Options': 'nosniff' })
    .type('jpeg')
    .send(photo.jpeg);
}
