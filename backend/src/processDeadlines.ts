import { resumeAccountDeletions } from './account/resumeAccountDeletions';
import { processMatchDeadlines } from './activities/processMatchDeadlines';
import type { ServerContext } from './core/context';
import { logError } from './core/logging';
import { resumeGroupDepartures } from './groups/departures';
import { processChallengeDeadlines } from './ladders/processChallengeDeadlines';
import { sendPendingReports } from './moderation/reportEmails';
import { sendPendingEmails } from './notifications/sendPendingEmails';

// E-mails go last, so that those caused by the earlier steps leave in the same run.
const STEPS = [
  resumeGroupDepartures,
  processMatchDeadlines,
  processChallengeDeadlines,
  resumeAccountDeletions,
  sendPendingReports,
  sendPendingEmails,
];

/** Applies every deadline up to `context.now`. Safe to repeat, and to run concurrently with itself. */
export async function processDeadlines(context: ServerContext): Promise<void> {
  for (const runStep of STEPS) {
    await runStep(context).catch((error: unknown) =>
      logError('deadline step failed', error, { step: runStep.name }),
    );
  }
}
