import {
  askCoachSchema,
  buildCoachContext,
  type CoachQuestion,
  DomainError,
  LIMITS,
  parseInput,
  SECOND_MS,
} from '@crosscourt/domain';

import { buildCoachRequest } from './buildCoachRequest';
import { loadCoachSources, loadEarlierTurns } from './coachSources';
import { createReplyWriter, type ReplyWriter } from './replyWriter';
import { startReply } from './startReply';
import { assertActiveCaller } from '../core/accountState';
import type { CommandContext } from '../core/context';
import { logError } from '../core/logging';

/** Firestore sustains about one write a second to a document. */
const WRITE_INTERVAL_MS = SECOND_MS;

/** Any reply can be saved as a note. */
const MAX_REPLY_LENGTH = LIMITS.noteBodyLength;

async function writeStream(chunks: AsyncIterable<string>, writeReply: ReplyWriter): Promise<void> {
  let text = '';
  let lastWriteTime = -Infinity;

  for await (const chunk of chunks) {
    text += chunk;
    if (text.length > MAX_REPLY_LENGTH) throw new RangeError(`reply exceeds ${MAX_REPLY_LENGTH} characters`);

    if (performance.now() - lastWriteTime >= WRITE_INTERVAL_MS) {
      await writeReply({ text: text.trim() });
      lastWriteTime = performance.now();
    }
  }

  if (text.trim() === '') throw new RangeError('reply is empty');
  await writeReply({ text: text.trim(), status: 'complete' });
}

async function generateReply(
  context: CommandContext,
  question: CoachQuestion,
  writeReply: ReplyWriter,
): Promise<void> {
  const [sources, earlierTurns] = await Promise.all([
    loadCoachSources(context, question.opponentId),
    loadEarlierTurns(context, question),
  ]);
  const coachContext = buildCoachContext(question, sources);

  await writeReply({
    matchup: coachContext.opponent?.matchup ?? null,
    noteCount: coachContext.opponent?.notes.length ?? 0,
    activityCount: coachContext.activities.length,
  });
  const request = buildCoachRequest(question, coachContext, earlierTurns);
  await writeStream(context.coachClient.streamReply(request), writeReply);
}

/** Streams the coach's reply into its document, and resolves once it is complete. Safe to repeat. */
export async function askCoach(context: CommandContext, input: unknown): Promise<void> {
  const parsedInput = parseInput(askCoachSchema, input);
  await assertActiveCaller(context);

  const attempt = await startReply(context, parsedInput);
  if (!attempt) return;

  const writeReply = createReplyWriter(context, attempt.reply);
  try {
    await generateReply(context, attempt.question, writeReply);
  } catch (error) {
    if (!(error instanceof DomainError)) logError('coach reply failed', error, { replyId: attempt.reply.id });
    await writeReply({ text: '', status: 'failed' });
    throw new DomainError('coach_unavailable', `reply ${attempt.reply.id} failed`);
  }
}
