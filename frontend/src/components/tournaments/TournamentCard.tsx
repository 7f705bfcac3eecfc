import { getTournamentTeam, type Tournament } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TournamentHeading, useTournamentSummary } from './TournamentHeading';
import { useUserId } from '../../context/AccountContext';
import { useTeamName } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { RADII, SPACING } from '../../theme/layout';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag, type TagProps } from '../Tag';

function useHighlight(tournament: Tournament): TagProps | null {
  const championName = useTeamName(getTournamentTeam(tournament, tournament.championEntryId), {
    isViewerNamed: true,
  });
  const isEntered = tournament.entrants.includes(useUserId());

  if (tournament.state === 'finished') return { icon: 'trophy', label: `Won by ${championName}` };
  return tournament.state === 'open' && isEntered
    ? { icon: 'checkmark-circle', label: 'You’re entered' }
    : null;
}

export function TournamentCard({ tournament }: { tournament: Tournament }): ReactElement {
  const { id, name, sport, state } = tournament;
  const openLink = useOpenLink();
  const { category, formatName, details } = useTournamentSummary(tournament);
  const highlight = useHighlight(tournament);

  return (
    <HeroCard
      sport={sport}
      accessibilityLabel={[name, state, category, formatName, details, highlight?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openLink({ type: 'tournament', id })}
      style={styles.card}
    >
      <TournamentHeading isSmall tournament={tournament} />
      {highlight && (
        <Row style={styles.highlight}>
          <Tag tone="onFill" {...highlight} />
        </Row>
      )}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={22} color="onFill" />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: SPACING.cardPadding, borderRadius: RADII.card },
  highlight: { marginRight: 28 },
  chevron: { position: 'absolute', right: 14, bottom: 14 },
});
