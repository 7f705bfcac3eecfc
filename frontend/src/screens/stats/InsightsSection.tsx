import {
  formatCount,
  formatWinLossRecord,
  type PlayerRecord,
  type SportStats,
  type WinLossRecord,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PlayerAvatar } from '../../components/players/Avatar';
import { Section } from '../../components/Section';
import { usePlayerName } from '../../hooks/users';

interface InsightRowProps extends ListRowProps {
  record: WinLossRecord;
}

function InsightRow({ record, ...rowProps }: InsightRowProps): ReactElement {
  const subtitle = rowProps.subtitle ?? formatCount(record.wins + record.losses, 'match', 'matches');

  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      accessibilityLabel={`${rowProps.title}, ${subtitle}: won ${record.wins}, lost ${record.losses}`}
      trailing={<AppText variant="figure">{formatWinLossRecord(record)}</AppText>}
    />
  );
}

function PlayerInsightRow({ title, record }: { title: string; record: PlayerRecord }): ReactElement {
  const navigation = useNavigation();
  const { userId } = record;

  return (
    <InsightRow
      record={record}
      leading={<PlayerAvatar userId={userId} />}
      title={title}
      subtitle={usePlayerName(userId)}
      onPress={() => navigation.navigate('PlayerProfile', { userId })}
    />
  );
}

export function InsightsSection({ stats }: { stats: SportStats }): ReactElement {
  const { decidingSetRecord, firstSetRecords, bestPartner, toughestRival } = stats;
  const setInsights = [
    { title: 'Deciding sets', icon: 'flash-outline', tone: 'warning', record: decidingSetRecord },
    {
      title: 'After winning the first set',
      icon: 'trending-up',
      tone: 'success',
      record: firstSetRecords.afterWinning,
    },
    {
      title: 'After losing the first set',
      icon: 'return-up-forward',
      tone: 'link',
      record: firstSetRecords.afterLosing,
    },
  ] satisfies InsightRowProps[];
  const shownSetInsights = setInsights.filter(({ record }) => record.wins + record.losses > 0);
  const hasInsights = shownSetInsights.length > 0 || bestPartner !== null || toughestRival !== null;

  return (
    <Section label="Insights">
      {hasInsights ? (
        <ListCard>
          {shownSetInsights.map((insight) => (
            <InsightRow key={insight.title} {...insight} />
          ))}
          {bestPartner && <PlayerInsightRow title="Best partner" record={bestPartner} />}
          {toughestRival && <PlayerInsightRow title="Toughest rival" record={toughestRival} />}
        </ListCard>
      ) : (
        <Notice
          icon="bulb-outline"
          message="Play a few matches to see your record in deciding sets, your best partner and your toughest rival."
        />
      )}
    </Section>
  );
}
