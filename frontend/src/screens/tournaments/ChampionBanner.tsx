import {
  formatCount,
  formatScore,
  getEntryFixtures,
  getFixtureWinnerId,
  type Tournament,
  type TournamentEntry,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { TournamentProps } from './props';
import { AppText } from '../../components/AppText';
import { IconSquare } from '../../components/IconSquare';
import { Column, Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useTeamName } from '../../hooks/users';
import { MEDAL_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

const CONFETTI_SIZE = { width: 300, height: 100 };
const CONFETTI_ANIMATION = ZoomIn.delay(150).springify();

/** The pieces on the left, as x, y and rotation. The right side is the same, turned half a circle. */
const CONFETTI_PIECES = [
  [14, 22, 25],
  [44, 10, -35],
  [78, 20, 60],
  [28, 54, -60],
  [60, 44, 15],
  [12, 82, 50],
  [50, 80, -20],
  [82, 72, 75],
] as const;

function Confetti(): ReactElement {
  const { colors } = useTheme();
  const fills = [colors.accent, colors.onFill, MEDAL_COLORS[0]];
  const pieces = CONFETTI_PIECES.flatMap(([x, y, rotation]) => [
    `translate(${x} ${y}) rotate(${rotation})`,
    `translate(${CONFETTI_SIZE.width - x} ${CONFETTI_SIZE.height - y}) rotate(${rotation})`,
  ]);

  return (
    <Svg {...CONFETTI_SIZE}>
      {pieces.map((transform, index) => (
        <Rect
          key={transform}
          x={-5}
          y={-2}
          width={10}
          height={4.5}
          rx={2}
          fill={fills[index % fills.length]}
          transform={transform}
        />
      ))}
    </Svg>
  );
}

function describeTitle(tournament: Tournament, champion: TournamentEntry): string {
  const fixtures = getEntryFixtures(tournament, champion.id);
  const finalResult = fixtures.at(-1)?.result;
  if (tournament.format === 'single_elimination' && finalResult) {
    return `Won the final ${formatScore(finalResult, finalResult.winner)}`;
  }

  const winCount = fixtures.filter((fixture) => getFixtureWinnerId(fixture) === champion.id).length;
  return `Won ${winCount} of ${formatCount(fixtures.length, 'match', 'matches')}`;
}

/** The champion's moment, for use on a `HeroCard`. */
export function ChampionBanner({
  tournament,
  champion,
}: TournamentProps & { champion: TournamentEntry }): ReactElement {
  const styles = useStyles();
  const name = useTeamName(champion.playerIds, { isViewerNamed: true });
  const title = champion.playerIds.length === 1 ? 'Champion' : 'Champions';
  const description = describeTitle(tournament, champion);

  return (
    <Column
      accessible
      aria-label={`${title}: ${name}. ${description}`}
      align="center"
      gap={2}
      style={styles.banner}
    >
      <Animated.View entering={CONFETTI_ANIMATION} style={styles.confetti}>
        <Confetti />
      </Animated.View>
      <Row gap={0} style={styles.avatars}>
        {champion.playerIds.map((userId) => (
          <View key={userId} style={styles.avatarRing}>
            <PlayerAvatar userId={userId} size={56} />
          </View>
        ))}
        <View style={styles.trophy}>
          <IconSquare icon="trophy" tone="accent" size={30} />
        </View>
      </Row>
      <AppText variant="label" color="accent">
        {title}
      </AppText>
      <AppText variant="heading" color="onFill" align="center">
        {name}
      </AppText>
      <AppText variant="caption" color="onFillMuted" align="center">
        {description}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    padding: SPACING.cardPadding,
    borderRadius: RADII.button,
    overflow: 'hidden',
    backgroundColor: colors.onFillInset,
  },
  confetti: { position: 'absolute', top: 2, alignSelf: 'center' },
  avatars: { marginBottom: 10 },
  avatarRing: { marginHorizontal: -4, borderRadius: 31, borderWidth: 3, borderColor: colors.accent },
  trophy: { position: 'absolute', right: -18, bottom: -4 },
}));
