import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FailedReplyNotice } from './FailedReplyNotice';
import { MatchupCard } from './MatchupCard';
import { ReplyCard, StreamingReplyCard } from './ReplyCard';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ChatTurn } from '../../hooks/coach';
import { useTeamName } from '../../hooks/users';
import { RADII } from '../../theme/layout';

interface CoachTurnViewProps {
  turn: ChatTurn;
  /** Set for the first turn of a day. */
  dayLabel: string | null;
  onRetry: () => void;
}

export function CoachTurnView({ turn, dayLabel, onRetry }: CoachTurnViewProps): ReactElement {
  const styles = useStyles();
  const { question, reply, status, error } = turn;
  const { kind, opponentId } = question;
  const opponentName = useTeamName(opponentId === null ? [] : [opponentId]);
  const questionText = kind === 'plan' ? `Plan against ${opponentName}` : question.text;

  return (
    <Column style={styles.turn}>
      {dayLabel !== null && (
        <AppText variant="label" color="textMuted" align="center">
          {dayLabel}
        </AppText>
      )}
      <View style={styles.question}>
        <AppText selectable color="onFill">
          {questionText}
        </AppText>
      </View>
      {kind === 'plan' && opponentId !== null && reply?.matchup && (
        <MatchupCard opponentId={opponentId} matchup={reply.matchup} />
      )}
      {status === 'typing' && <StreamingReplyCard kind={kind} text={reply?.text ?? ''} />}
      {status === 'complete' && reply && <ReplyCard kind={kind} questionText={questionText} reply={reply} />}
      {status === 'failed' && <FailedReplyNotice error={error} onRetry={onRetry} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  turn: { paddingBottom: 16 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
}));
