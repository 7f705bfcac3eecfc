import { type OpenSession, type SessionStanding, SPORT_NAMES, truncateText } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RosterPreview } from './RosterPreview';
import { AppText } from '../../../components/AppText';
import { SportIcon } from '../../../components/artwork/SportIcon';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { formatLevelRange } from '../../../components/openPlay/sessionText';
import { Tag, type TagProps } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useSessionStanding } from '../../../hooks/openPlay';
import { TOUCH_TARGET } from '../../../theme/layout';
import { formatTime } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';
import { JoinButton } from '../JoinButton';

/** Leaves room for the distance within two lines. */
const MAX_PLACE_LENGTH = 40;

const STANDING_TAGS: Partial<Record<SessionStanding, TagProps>> = {
  creator: { label: 'Hosting', tone: 'success', icon: 'star' },
  player: { label: 'You’re in', tone: 'success', icon: 'checkmark-circle' },
  waitlisted: { label: 'On waitlist', tone: 'warning', icon: 'hourglass' },
  requested: { label: 'Requested', tone: 'neutral', icon: 'time' },
};

export function SessionCard({
  session,
  distanceText,
}: {
  session: OpenSession;
  distanceText: string | null;
}): ReactElement {
  const navigation = useNavigation();
  const standingTag = STANDING_TAGS[useSessionStanding(session)];

  const title = `${formatTime(session.start)} ${SPORT_NAMES[session.sport]}`;
  const subtitle = joinDetails(truncateText(session.place, MAX_PLACE_LENGTH), distanceText);
  const levelText = formatLevelRange(session);

  function openSession(): void {
    navigation.navigate('Session', { sessionId: session.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable aria-label={`${title}, ${subtitle}, level ${levelText}`} onPress={openSession}>
        <Row>
          <SportIcon sport={session.sport} size={TOUCH_TARGET} />
          <Column gap={1} isFlexible>
            <Row gap={6}>
              <AppText variant="bodyStrong" isFlexible>
                {title}
              </AppText>
              <Tag label={levelText} />
            </Row>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <Row gap={8}>
        <Touchable onPress={openSession} style={styles.roster}>
          <RosterPreview session={session} />
        </Touchable>
        {standingTag ? <Tag {...standingTag} /> : <JoinButton isSmall session={session} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 12 },
  roster: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
