import {
  formatScore,
  getGuests,
  getOppositeSide,
  getShareCardHeadline,
  getTeam,
  type MatchActivity,
  type MatchResult,
  orientSets,
  type Side,
  SPORT_NAMES,
  truncateText,
} from '@crosscourt/domain';
import { format } from 'date-fns/format';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { createShareCardStyles, SHARE_CARD_DESIGN_WIDTH, type ShareCardStyles } from './shareCardStyles';
import { AppText, type AppTextProps } from '../../components/AppText';
import { CourtLines } from '../../components/artwork/CourtLines';
import { Logo } from '../../components/artwork/Logo';
import { Column, Row } from '../../components/Layout';
import { formatRatingDifference } from '../../components/ratings/RatingDifferenceTag';
import { useTheme } from '../../context/ThemeContext';
import { getPlayerName, useUsers } from '../../hooks/users';
import { SPORT_COLORS } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';

const MAX_COMPETITION_NAME_LENGTH = 36;
const MAX_REGULAR_NAME_LENGTH = 16;

/** The card is an image, so its text ignores the phone's text size. */
function CardText(textProps: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} color="onFill" numberOfLines={1} {...textProps} />;
}

function TeamResult({
  match,
  side,
  styles,
}: {
  match: MatchResult;
  side: Side;
  styles: ShareCardStyles;
}): ReactElement {
  const { colors } = useTheme();
  const names = [...useUsers(getTeam(match, side)).map(getPlayerName), ...getGuests(match, side)];
  const hasLongName = names.some((name) => name.length > MAX_REGULAR_NAME_LENGTH);
  const isWinner = match.winner === side;

  return (
    <View
      accessible
      aria-label={`${names.join(' and ')} ${isWinner ? 'won' : 'lost'} ${formatScore(match, side)}`}
    >
      <View style={{ height: 1, opacity: 0.28, backgroundColor: colors.onFill }} />
      <Row style={styles.team}>
        <Column gap={0} isFlexible>
          {names.map((name, index) => (
            <CardText
              key={index}
              numberOfLines={names.length === 1 ? 3 : 2}
              style={hasLongName ? styles.longPlayerName : styles.playerName}
            >
              {name}
            </CardText>
          ))}
        </Column>
        <Row gap={0}>
          {orientSets(match.sets, side).map(({ a, b }, setIndex) => (
            <CardText
              key={setIndex}
              align="right"
              color={a > b ? 'accent' : 'onFill'}
              style={[styles.setScores[setIndex], { opacity: a > b ? 1 : 0.78 }]}
            >
              {a}
            </CardText>
          ))}
          {match.sets.length === 0 && isWinner && (
            <CardText color="accent" style={styles.overline}>
              Winner
            </CardText>
          )}
        </Row>
      </Row>
    </View>
  );
}

interface MatchShareCardProps {
  activity: MatchActivity;
  /** The side whose story the card tells. It is listed first. */
  side: Side;
  /** Null leaves the rating off the card. */
  ratingDifference: number | null;
  width: number;
  ref: Ref<View>;
}

/** The view that is captured as the shared image. It looks the same in light and dark. */
export function MatchShareCard({
  activity,
  side,
  ratingDifference,
  width,
  ref,
}: MatchShareCardProps): ReactElement {
  const { sport, start, competitionName, match } = activity;
  const { colors } = useTheme();
  const scale = width / SHARE_CARD_DESIGN_WIDTH;
  const styles = createShareCardStyles(scale, match.sets);
  const [firstLine, secondLine] = getShareCardHeadline(match, side);

  return (
    <View ref={ref} collapsable={false} style={[styles.card, { backgroundColor: SPORT_COLORS[sport] }]}>
      <CourtLines sport={sport} size={500 * scale} style={styles.courtLines} />
      <CardText color="onFillMuted" numberOfLines={2} style={styles.overline}>
        {joinDetails(
          SPORT_NAMES[sport],
          competitionName && truncateText(competitionName, MAX_COMPETITION_NAME_LENGTH),
          format(start, 'd MMM yyyy'),
        )}
      </CardText>
      <Column accessible aria-label={`${firstLine} ${secondLine}`} gap={0} justify="center" isFlexible>
        <CardText style={styles.headline}>{firstLine}</CardText>
        <CardText color="accent" style={styles.headline}>
          {secondLine}
        </CardText>
      </Column>
      <TeamResult match={match} side={side} styles={styles} />
      <TeamResult match={match} side={getOppositeSide(side)} styles={styles} />
      <Row style={styles.footer}>
        <Logo size={30 * scale} />
        <CardText isFlexible style={styles.brand}>
          Crosscourt
        </CardText>
        {ratingDifference !== null && (
          <View style={[styles.tag, { backgroundColor: colors.accent }]}>
            <CardText color="onAccent" style={styles.tagLabel}>
              {`Rating ${formatRatingDifference(ratingDifference)}`}
            </CardText>
          </View>
        )}
      </Row>
    </View>
  );
}
