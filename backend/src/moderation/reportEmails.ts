import { MINUTE_MS, type Report } from '@crosscourt/domain';

import { getReports } from './reportStore';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/processInPages';

/** Exceeds the SMTP timeouts, so that a retry does not overlap the first attempt. */
const RETRY_DELAY_MS = 2 * MINUTE_MS;

function formatReport({
  id,
  reporterId,
  reportedUserId,
  targetPath,
  reason,
  details,
  createdAt,
}: Report): string {
  return [
    `Report: reports/${id}`,
    `Time: ${new Date(createdAt).toISOString()}`,
    `Reporter id: ${reporterId}`,
    `Reported user id: ${reportedUserId ?? 'none'}`,
    `Reported document: ${targetPath ?? 'none'}`,
    `Reason: ${reason}`,
    '',
    details === '' ? 'The reporter gave no details.' : `The reporter wrote:\n${details}`,
  ].join('\n');
}

export async function sendReportEmail(context: ServerContext, report: Report): Promise<void> {
  await context.mailer.sendEmail({
    to: context.supportEmail,
    subject: `Crosscourt report: ${report.target.type}`,
    text: formatReport(report),
  });
  await getReports(context).doc(report.id).update({ isEmailPending: false });
}

/** E-mails the reports whose first attempt failed. */
export async function sendPendingReports(context: ServerContext): Promise<void> {
  await processInPages(getReports(context).where('isEmailPending', '==', true), async (snapshot) => {
    const report = snapshot.data();
    if (report.createdAt <= context.now - RETRY_DELAY_MS) await sendReportEmail(context, report);
  });
}
