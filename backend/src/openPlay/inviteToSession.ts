import { addSessionInvitation, type CommandInput, isSessionInvitationNeeded } from '@crosscourt/domain';

import { notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import { assertNotBlocked } from '../contacts/connections';
import type { CommandContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getRequiredDocument } from '../core/documents';

export function inviteToSession(
  commandContext: CommandContext,
  { sessionId, userId: inviteeId }: CommandInput<'inviteToSession'>,
): Promise<void> {
  return runSessionTransaction(commandContext, sessionId, async (context, session) => {
    const { transaction, collections, userId: inviterId, now } = context;
    const invitation = { userId: inviteeId, inviterId };

    const updatedSession = addSessionInvitation(session, invitation, now);
    if (!isSessionInvitationNeeded(session, invitation)) return;

    await getRequiredDocument(transaction, collections.users.doc(inviteeId));
    await assertNotBlocked(context, inviteeId, [inviterId, session.creatorId]);
    const recordOutreach = await checkDailyLimit(context, inviterId, 'outreach');

    recordOutreach();
    writeSession(context, updatedSession, session);
    notifyAboutSession(context, session, {
      kind: 'session_invitation',
      recipientIds: [inviteeId],
      actorId: inviterId,
    });
  });
}
