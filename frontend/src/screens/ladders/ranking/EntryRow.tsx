import { formatCount, formatOrdinal, type LadderEntry } from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PositionBadge } from '../../../components/ladders/PositionBadge';
import { Column, Row } from '../../../components/Layout';
import { TeamAvatar } from '../../../components/players/TeamAvatar';
import { Tag, type TagProps } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useUserId } from '../../../context/AccountContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTeamName } from '../../../hooks/users';
import { joinDetails } from '../../../utils/joinDetails';

interface EntryRowProps {
  entry: LadderEntry;
  position: number;
  /** Positions gained (positive) or lost. */
  movement: number;
  /** Replaces the points and record. */
  subtitle?: string;
  status?: TagProps;
  control?: ReactNode;
  onPress: () => void;
}

function MovementMark({ movement }: { movement: number }): ReactElement {
  const color = movement > 0 ? 'success' : 'danger';

  return (
    <Row gap={0}>
      <Icon name={movement > 0 ? 'caret-up' : 'caret-down'} size={12} color={color} />
      <AppText variant="tag" color={color}>
        {Math.abs(movement)}
      </AppText>
    </Row>
  );
}

/** Fills one fixed-height row of `EntryList`. */
export function EntryRow({
  entry,
  position,
  movement,
  subtitle,
  status,
  control,
  onPress,
}: EntryRowProps): ReactElement {
  const { playerIds, points, winCount, lossCount } = entry;
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isOwnEntry = playerIds.includes(useUserId());
  const name = useTeamName(playerIds);

  const accessibilityLabel = clsx(
    `${formatOrdinal(position)}, ${name},`,
    subtitle ?? `${formatCount(points, 'point')}, won ${winCount}, lost ${lossCount}.`,
    movement !== 0 && `${movement > 0 ? 'Up' : 'Down'} ${Math.abs(movement)}.`,
    status?.label,
  );
  return (
    <Row gap={8} isFlexible style={[styles.row, isOwnEntry && styles.ownRow]}>
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
        <PositionBadge position={position} />
        {!isCompact && <TeamAvatar userIds={playerIds} />}
        <Column gap={0} isFlexible>
          <Row gap={4}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {movement !== 0 && <MovementMark movement={movement} />}
          </Row>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle ?? joinDetails(formatCount(points, 'pt'), `${winCount}–${lossCount}`)}
          </AppText>
        </Column>
        {status && <Tag {...status} />}
        {!status && !control && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {control}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: 12 },
  ownRow: { backgroundColor: colors.linkTint },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
  },
  name: { flexShrink: 1 },
}));
