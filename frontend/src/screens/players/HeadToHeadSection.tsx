import { calculateHeadToHead, formatWinLossRecord, type WinLossRecord } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useOpenPlan } from '../../components/coach/useOpenPlan';
import { Column, Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { Section } from '../../components/Section';
import { QueryPlaceholder } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useUserId } from '../../context/AccountContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useActivityHistory } from '../../hooks/activities';
import { useTeamName } from '../../hooks/users';

function describeStanding({ wins, losses }: WinLossRecord, opponentName: string): string {
  if (wins + losses === 0) return 'No matches yet';
  if (wins === losses) return 'All square';
  return wins > losses ? 'You lead' : `${opponentName} leads`;
}

function RecordCard({ record, opponentId }: { record: WinLossRecord; opponentId: string }): ReactElement {
  const { wins, losses } = record;
  const styles = useStyles();
  const viewerId = useUserId();
  const standing = describeStanding(record, useTeamName([opponentId], { isShort: true }));

  return (
    <Card accessibilityLabel={`${standing}. Won ${wins}, lost ${losses}.`}>
      <Row>
        <PlayerAvatar userId={viewerId} size={48} />
        <Column gap={0} align="center" isFlexible>
          <AppText variant="figureLarge">{formatWinLossRecord(record)}</AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {standing}
          </AppText>
        </Column>
        <PlayerAvatar userId={opponentId} size={48} />
      </Row>
      {wins + losses > 0 && (
        <Row gap={4}>
          {wins > 0 && <View style={[styles.bar, styles.winBar, { flex: wins }]} />}
          {losses > 0 && <View style={[styles.bar, { flex: losses }]} />}
        </Row>
      )}
    </Card>
  );
}

export function HeadToHeadSection({ userId }: { userId: string }): ReactElement {
  const openPlan = useOpenPlan();
  const historyQuery = useActivityHistory();

  return (
    <Section
      label="Head to head"
      action={<TextButton label="Get a game plan" onPress={() => openPlan(userId)} />}
    >
      {historyQuery.data ? (
        <RecordCard record={calculateHeadToHead(historyQuery.data, userId)} opponentId={userId} />
      ) : (
        <QueryPlaceholder query={historyQuery} skeleton={<ListSkeleton rowCount={1} />} />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.borderStrong },
  winBar: { backgroundColor: colors.primary },
}));
