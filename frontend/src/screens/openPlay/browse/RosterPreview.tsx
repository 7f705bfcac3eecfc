import { countOpenSlots, type OpenSession } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { formatAvailability } from '../../../components/openPlay/sessionText';
import { PlayerAvatar } from '../../../components/players/Avatar';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { OpenSlotIcon } from '../OpenSlotIcon';

const AVATAR_SIZE = 30;

/** The first few players and an open slot, beside the number of spots left. */
export function RosterPreview({ session }: { session: OpenSession }): ReactElement {
  const styles = useStyles();
  const circleCount = useIsCompact() ? 3 : 4;
  const hasOpenSlot = countOpenSlots(session) > 0;
  const shownPlayerIds = session.players.slice(0, hasOpenSlot ? circleCount - 1 : circleCount);

  return (
    <Row>
      <Row gap={0}>
        {shownPlayerIds.map((userId) => (
          <View key={userId} style={styles.circle}>
            <PlayerAvatar userId={userId} size={AVATAR_SIZE} />
          </View>
        ))}
        {hasOpenSlot && (
          <View style={styles.circle}>
            <OpenSlotIcon size={AVATAR_SIZE} />
          </View>
        )}
      </Row>
      <AppText variant="caption" color="textMuted" isFlexible>
        {formatAvailability(session)}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    padding: 2,
    marginLeft: -2,
    marginRight: -5,
    borderRadius: AVATAR_SIZE,
    backgroundColor: colors.surface,
  },
}));
