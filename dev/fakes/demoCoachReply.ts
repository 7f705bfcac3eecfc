import {
  COACH_NOTE_TAG,
  type CoachContext,
  type CoachNote,
  type CoachOpponent,
  formatCount,
  formatWinLossRecord,
  truncateText,
} from '@crosscourt/domain';

const MAX_NOTE_TIP_COUNT = 3;
const DEMO_DISCLAIMER = 'This is a demo reply, made from your data without an AI model.';

function formatTip(headline: string, detail: string): string {
  return `**${headline}** ${detail}`.trim();
}

function buildNoteTip({ title, body }: CoachNote): string {
  const [headline = '', detail = ''] = (body || title).split(/(?<=[.!?])\s+|\n+/);
  return formatTip(truncateText(headline, 100), truncateText(detail, 160));
}

function buildFirstSetTip({ firstSet: { afterLosing } }: CoachContext): string {
  return afterLosing.losses > afterLosing.wins
    ? formatTip('Start fast.', `You’re ${formatWinLossRecord(afterLosing)} after losing the first set.`)
    : formatTip('Settle first.', 'Hit deep crosscourt until you find your range.');
}

function buildPlanTips(context: CoachContext, { firstName, notes }: CoachOpponent): string[] {
  const ownNotes = notes.filter(({ tags }) => !tags.includes(COACH_NOTE_TAG));
  const noteTips = ownNotes.slice(0, MAX_NOTE_TIP_COUNT).map(buildNoteTip);
  const scoutingTip = formatTip(
    'Scout in the warm-up.',
    `You have no notes on ${firstName} yet, so test both sides.`,
  );
  return [...(noteTips.length > 0 ? noteTips : [scoutingTip]), buildFirstSetTip(context)];
}

function buildReviewTips(context: CoachContext): string[] {
  const { form, decidingSets } = context;
  if (form.length === 0) return [formatTip('Log a match.', 'There are no confirmed results to go on yet.')];

  const winCount = form.filter((result) => result === 'W').length;
  return [
    formatTip(
      2 * winCount >= form.length ? 'Your form is good.' : 'Results have been tough.',
      `You won ${winCount} of your last ${formatCount(form.length, 'match', 'matches')}.`,
    ),
    buildFirstSetTip(context),
    formatTip('Practise tiebreaks.', `Your record in deciding sets is ${formatWinLossRecord(decidingSets)}.`),
  ];
}

/** Returns a Markdown reply that only restates `context`. */
export function buildDemoReply(context: CoachContext): string {
  const tips = context.opponent ? buildPlanTips(context, context.opponent) : buildReviewTips(context);
  return `${tips.map((tip, index) => `${index + 1}. ${tip}`).join('\n')}\n\n${DEMO_DISCLAIMER}`;
}
