import { formatCount, getFirstName, type Sport } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useCoachReminder } from '../../hooks/notes';
import { usePlayerName } from '../../hooks/users';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CoachLabel } from '../coach/CoachLabel';
import { useOpenPlan } from '../coach/useOpenPlan';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { TextButton } from '../TextButton';

interface OpponentLinksProps {
  opponentId: string;
  noteCount: number;
  sport: Sport;
}

function OpponentLinks({ opponentId, noteCount, sport }: OpponentLinksProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openPlan = useOpenPlan();
  const firstName = getFirstName(usePlayerName(opponentId));

  return (
    <Row canWrap justify="space-between" style={styles.links}>
      <TextButton
        label={`${formatCount(noteCount, 'note')} on ${firstName}`}
        onPress={() => navigation.navigate('PlayerProfile', { userId: opponentId })}
      />
      <TextButton label={`Plan against ${firstName}`} onPress={() => openPlan(opponentId, sport)} />
    </Row>
  );
}

interface CoachReminderCardProps {
  opponentIds: string[];
  sport: Sport;
}

export function CoachReminderCard({ opponentIds, sport }: CoachReminderCardProps): ReactElement | null {
  const styles = useStyles();
  const reminder = useCoachReminder(opponentIds);
  if (!reminder) return null;

  return (
    <Card style={styles.card}>
      <CoachLabel label="Coach reminder">
        <View accessible aria-label="Only you can see this">
          <Icon name="lock-closed" size={14} color="link" />
        </View>
      </CoachLabel>
      <AppText>{reminder.summary}</AppText>
      {reminder.opponents.map((opponent) => (
        <OpponentLinks key={opponent.opponentId} {...opponent} sport={sport} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, paddingBottom: 8, borderWidth: 0, backgroundColor: colors.linkTint },
  // The padding holds the buttons' 44-point targets, and the margin cancels the card's gap.
  links: { paddingVertical: 13, marginVertical: -4 },
}));
