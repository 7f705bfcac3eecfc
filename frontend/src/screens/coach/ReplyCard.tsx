import { type CoachQuestionKind, type CoachReply, formatCount } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { closeOpenBold } from './replyBlocks';
import { ReplyText } from './ReplyText';
import { SaveReplyButton } from './SaveReplyButton';
import { TypingIndicator } from './TypingIndicator';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoachLabel } from '../../components/coach/CoachLabel';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { Touchable } from '../../components/Touchable';

const REPLY_LABELS: Record<CoachQuestionKind, string> = {
  typed: 'Your coach',
  review: 'Your review',
  plan: 'Your plan',
};

function formatSources({ noteCount, activityCount }: CoachReply): string {
  const sources = [
    noteCount > 0 && formatCount(noteCount, 'note'),
    activityCount > 0 && formatCount(activityCount, 'activity', 'activities'),
  ].filter(Boolean);
  return sources.length === 0 ? 'From your ratings' : `From ${sources.join(' and ')}`;
}

export function StreamingReplyCard({ kind, text }: { kind: CoachQuestionKind; text: string }): ReactElement {
  return (
    <Card>
      <CoachLabel label={REPLY_LABELS[kind]} />
      <ReplyText markdown={closeOpenBold(text)} />
      <TypingIndicator />
    </Card>
  );
}

interface ReplyCardProps {
  kind: CoachQuestionKind;
  questionText: string;
  reply: CoachReply;
}

export function ReplyCard({ kind, questionText, reply }: ReplyCardProps): ReactElement {
  const showSheet = useShowSheet();

  return (
    <Card>
      <CoachLabel label={REPLY_LABELS[kind]}>
        <Touchable
          aria-label="Report this reply"
          hitSlop={14}
          onPress={() => showSheet(<ReportSheet target={{ type: 'coach_reply', id: reply.id }} />)}
        >
          <Icon name="flag-outline" size={16} color="textMuted" />
        </Touchable>
      </CoachLabel>
      <ReplyText markdown={reply.text} />
      <Divider />
      <Row>
        <AppText variant="caption" color="textMuted" isFlexible>
          {formatSources(reply)}
        </AppText>
        <SaveReplyButton reply={reply} questionText={questionText} />
      </Row>
    </Card>
  );
}
