import type { ReportForm, ReportTarget } from '@crosscourt/domain';

import type { IconName } from '../../theme/icons';

type ReportReason = ReportForm['reason'];

export const REPORT_REASON_ROWS: Record<ReportReason, { title: string; icon: IconName }> = {
  abuse: { title: 'Abusive or offensive', icon: 'hand-left-outline' },
  spam: { title: 'Spam or a scam', icon: 'megaphone-outline' },
  false_results: { title: 'False results or level', icon: 'stats-chart-outline' },
  bad_advice: { title: 'Wrong or unsafe advice', icon: 'warning-outline' },
  other: { title: 'Something else', icon: 'ellipsis-horizontal' },
};

const CONTENT_REASONS: ReportReason[] = ['abuse', 'spam', 'other'];
const CONTENT_INTRO = 'This goes to Crosscourt support. Whoever wrote it isn’t told.';

export const REPORT_TEXTS: Record<
  ReportTarget['type'],
  { title: string; intro: string; reasons: ReportReason[] }
> = {
  player: {
    title: 'Report player',
    intro: 'This goes to Crosscourt support. The player isn’t told.',
    reasons: ['abuse', 'spam', 'false_results', 'other'],
  },
  post: { title: 'Report post', intro: CONTENT_INTRO, reasons: CONTENT_REASONS },
  comment: { title: 'Report comment', intro: CONTENT_INTRO, reasons: CONTENT_REASONS },
  message: { title: 'Report message', intro: CONTENT_INTRO, reasons: CONTENT_REASONS },
  coach_reply: {
    title: 'Report reply',
    intro: 'Crosscourt support will read this reply, which may quote your notes.',
    reasons: ['bad_advice', 'abuse', 'other'],
  },
  problem: {
    title: 'Report a problem',
    intro: 'Tell Crosscourt support what you were doing and what went wrong.',
    reasons: [],
  },
};
