import { DAY_MS, getDirectThreadId, getSessionThreadId } from '@crosscourt/domain';

import { createSession } from './openPlay';
import { createId, createPlayer, readCollection, readDocument } from './server';

/** Returns two players who are not contacts, and the id that their thread will have. */
export async function createCorrespondents() {
  const [maya, diego] = await Promise.all([createPlayer('Maya Chen'), createPlayer('Diego Ramos')]);
  return { maya, diego, threadId: getDirectThreadId(maya.id, diego.id) };
}

/** Sends `text` and returns the message id. `recipient` is a player or a thread id. */
export async function sendMessage(sender, recipient, text = 'Hello', messageId = createId()) {
  const target =
    typeof recipient === 'string'
      ? { type: 'thread', threadId: recipient }
      : { type: 'player', userId: recipient.id };
  await sender.runCommand('sendMessage', { messageId, target, text, links: [] });
  return messageId;
}

/** Proposes tennis at "Court 4" a day after `now`, and returns the proposal id. */
export async function proposeMatch(proposer, recipient, { now = Date.now(), ...fields } = {}) {
  const terms = { sport: 'tennis', start: now + DAY_MS, place: 'Court 4', challengeId: null };
  const input = { ...terms, proposalId: createId(), userId: recipient.id, ...fields };
  await proposer.runCommand('proposeMatch', input, { now });
  return input.proposalId;
}

export async function agreeMatch(proposer, recipient, { now = Date.now(), ...fields } = {}) {
  const proposalId = await proposeMatch(proposer, recipient, { now, ...fields });
  await recipient.runCommand('answerProposal', { proposalId, answer: 'accepted' }, { now });
  return proposalId;
}

/** Creates a session that `players` join. */
export async function createSessionThread(creator, players = []) {
  const sessionId = await createSession(creator, { joiners: players });
  return { sessionId, threadId: getSessionThreadId(sessionId) };
}

export function readThread(threadId) {
  return readDocument(`threads/${threadId}`);
}

/** Returns the text of each message in a thread, oldest first. */
export async function readMessageTexts(threadId) {
  const messages = await readCollection(`threads/${threadId}/messages`);
  return messages.sort((first, second) => first.createdAt - second.createdAt).map(({ text }) => text);
}

export async function readProposalState(proposalId) {
  return (await readDocument(`proposals/${proposalId}`))?.state ?? null;
}
