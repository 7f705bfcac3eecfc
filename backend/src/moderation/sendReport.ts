import type { CommandInput, Report } from '@crosscourt/domain';

import { locateReportTarget } from './locateReportTarget';
import { sendReportEmail } from './reportEmails';
import { getReports } from './reportStore';
import { type CommandContext, runTransaction } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getDocument } from '../core/documents';
import { logError } from '../core/logging';

/** Returns the new report, or null if the caller has already sent one with this `reportId`. */
function storeReport(
  commandContext: CommandContext,
  { reportId, ...fields }: CommandInput<'sendReport'>,
): Promise<Report | null> {
  return runTransaction(commandContext, async (context) => {
    const { transaction, userId, now } = context;
    const reportRef = getReports(context).doc(`${userId}_${reportId}`);
    if (await getDocument(transaction, reportRef)) return null;

    const location = await locateReportTarget(context, fields.target);
    const recordReport = await checkDailyLimit(context, userId, 'report');
    const report: Report = {
      ...fields,
      ...location,
      id: reportRef.id,
      reporterId: userId,
      isEmailPending: true,
      createdAt: now,
    };

    recordReport();
    transaction.create(reportRef, report);
    return report;
  });
}

export async function sendReport(context: CommandContext, input: CommandInput<'sendReport'>): Promise<void> {
  const report = await storeReport(context, input);
  if (!report) return;

  // The report is stored, and `sendPendingReports` retries the e-mail.
  await sendReportEmail(context, report).catch((error: unknown) =>
    logError('report e-mail failed', error, { reportId: report.id }),
  );
}
