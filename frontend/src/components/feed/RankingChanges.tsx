import { formatOrdinal, type PositionChange } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import type { RankingEvent } from './postEvents';
import { createThemedStyles } from '../../context/ThemeContext';
import { useTeamName } from '../../hooks/users';
import { RADII, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

const COLLAPSED_CHANGE_COUNT = 3;

function PositionChangeRow({ playerIds, positionBefore, positionAfter }: PositionChange): ReactElement {
  const name = useTeamName(playerIds);
  const hasClimbed = positionAfter < positionBefore;
  const distance = Math.abs(positionBefore - positionAfter);

  return (
    <Row
      gap={8}
      aria-label={`${name} ${hasClimbed ? 'up' : 'down'} ${distance} to ${formatOrdinal(positionAfter)}`}
    >
      <AppText variant="figureSmall" align="center" style={{ minWidth: 22 }}>
        {positionAfter}
      </AppText>
      <AppText variant="captionStrong" numberOfLines={1} isFlexible>
        {name}
      </AppText>
      <AppText variant="captionStrong" color={hasClimbed ? 'success' : 'danger'}>
        {`${hasClimbed ? '▲' : '▼'} ${distance}`}
      </AppText>
    </Row>
  );
}

interface RankingChangesProps {
  event: RankingEvent;
  isExpanded: boolean;
  onPress: () => void;
}

/** Who moved where on a ladder. */
export function RankingChanges({ event, isExpanded, onPress }: RankingChangesProps): ReactElement {
  const styles = useStyles();
  const changes = isExpanded ? event.changes : event.changes.slice(0, COLLAPSED_CHANGE_COUNT);
  const omittedCount = event.changeCount - changes.length;

  return (
    <Touchable accessibilityHint="Opens the ladder" onPress={onPress} style={styles.table}>
      {changes.map((change) => (
        <PositionChangeRow key={change.positionAfter} {...change} />
      ))}
      {(omittedCount > 0 || changes.length === 0) && (
        <AppText variant="caption" color="textMuted">
          {omittedCount > 0 ? `and ${omittedCount} more moved` : 'Positions stay the same'}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    gap: 4,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
