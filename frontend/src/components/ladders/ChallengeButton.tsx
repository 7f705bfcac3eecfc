import {
  type ChallengeRestriction,
  type ChallengeRestrictionCode,
  getChallengeRestriction,
} from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { formatShortDate } from './ladderText';
import { type ChallengeTargetProps, SendChallengeSheet } from './SendChallengeSheet';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { useConnections, useTeamName } from '../../hooks/users';
import { RADII } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useShowSheet } from '../sheets/SheetHost';
import { Touchable } from '../Touchable';

/** The restriction's end date, if it has one, follows these words. */
const RESTRICTION_LABELS: Record<ChallengeRestrictionCode, string> = {
  ladder_closed: 'Ladder closed',
  challenge_out_of_range: 'Out of range',
  challenger_busy: 'One at a time',
  challenger_away: 'You’re away',
  opponent_busy: 'In a challenge',
  opponent_away: 'Away until',
  rematch_cooldown: 'Rematch',
};

function formatRestriction({ code, until }: ChallengeRestriction): string {
  return clsx(RESTRICTION_LABELS[code], until !== undefined && formatShortDate(until));
}

/** Opens `SendChallengeSheet`, or is disabled and says why. */
export function ChallengeButton(target: ChallengeTargetProps): ReactElement {
  const { ladder, ownEntry, opponent } = target;
  const styles = useStyles();
  const showSheet = useShowSheet();
  const { blockedIds } = useConnections();
  const label = `Challenge ${useTeamName(opponent.playerIds)}`;
  const restriction = getChallengeRestriction(ladder, ownEntry, opponent, useNow());
  const isBlocked = opponent.playerIds.some((playerId) => blockedIds.includes(playerId));

  if (!restriction && !isBlocked) {
    return (
      <Button
        isSmall
        label="Challenge"
        accessibilityLabel={label}
        onPress={() => showSheet(<SendChallengeSheet {...target} />)}
      />
    );
  }

  const reason = restriction ? formatRestriction(restriction) : 'Blocked';
  return (
    <Touchable disabled aria-label={`${label}. ${reason}`} style={styles.disabled}>
      <AppText variant="buttonSmall" color="textMuted">
        Challenge
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {reason}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disabled: {
    minWidth: 97,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceMuted,
  },
}));
