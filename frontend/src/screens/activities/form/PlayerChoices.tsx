import {
  getFirstName,
  getOppositeSide,
  getTeam,
  type MatchLineup,
  removeDuplicates,
  type Side,
  type Sport,
} from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import {
  addParticipant,
  getChosenParticipants,
  isSameParticipant,
  type Participant,
  removeParticipant,
} from './lineupEditing';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Avatar, PlayerAvatar } from '../../../components/players/Avatar';
import { PlayerPickerSheet } from '../../../components/players/PlayerPickerSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useKnownPlayerIds } from '../../../hooks/players';
import { getPlayerName, useUser } from '../../../hooks/users';

const CHOICE_COUNT = 4;
const AVATAR_SIZE = 46;

interface ChoiceProps extends PropsWithChildren {
  name: string;
  /** Undefined for the choice that opens the search. */
  isChecked?: boolean;
  onPress: () => void;
}

function Choice({ name, isChecked, onPress, children }: ChoiceProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={name}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, isChecked && styles.checkedRing]}>{children}</View>
      <AppText
        variant={isChecked ? 'captionStrong' : 'caption'}
        color={isChecked ? 'link' : 'textMuted'}
        numberOfLines={1}
      >
        {getFirstName(name)}
      </AppText>
    </Touchable>
  );
}

function RegisteredPlayerChoice({
  userId,
  ...choiceProps
}: Omit<ChoiceProps, 'name'> & { userId: string }): ReactElement | null {
  const user = useUser(userId);
  if (user === null && !choiceProps.isChecked) return null;

  return (
    <Choice name={getPlayerName(user)} {...choiceProps}>
      <PlayerAvatar userId={userId} size={AVATAR_SIZE} />
    </Choice>
  );
}

interface PlayerChoicesProps {
  side: Side;
  sport: Sport;
  lineup: MatchLineup;
  /** Offered before recent opponents and contacts, such as the roster of a session. */
  preferredIds: string[];
  onChange: (lineup: MatchLineup) => void;
}

/** The likeliest players for one side as one-touch choices, followed by a search. */
export function PlayerChoices({
  side,
  sport,
  lineup,
  preferredIds,
  onChange,
}: PlayerChoicesProps): ReactElement {
  const styles = useStyles();
  const showSheet = useShowSheet();
  const knownIds = useKnownPlayerIds();

  const opposingIds = getTeam(lineup, getOppositeSide(side));
  const suggestions: Participant[] = removeDuplicates([...preferredIds, ...knownIds])
    .filter((userId) => !opposingIds.includes(userId))
    .slice(0, CHOICE_COUNT)
    .map((userId) => ({ userId }));
  const chosenParticipants = getChosenParticipants(lineup, side);

  function isChosen(participant: Participant): boolean {
    return chosenParticipants.some((chosen) => isSameParticipant(chosen, participant));
  }

  // Players found by search go first, and displace the last suggestions that are not chosen.
  const searchedParticipants = chosenParticipants.filter(
    (chosen) => !suggestions.some((suggestion) => isSameParticipant(suggestion, chosen)),
  );
  const displacedSuggestions = suggestions
    .filter((suggestion) => !isChosen(suggestion))
    .slice(CHOICE_COUNT - chosenParticipants.length);
  const participants = [
    ...searchedParticipants,
    ...suggestions.filter((suggestion) => !displacedSuggestions.includes(suggestion)),
  ];

  function renderChoice(participant: Participant): ReactElement {
    const isChecked = isChosen(participant);
    const choiceProps = {
      isChecked,
      onPress: () => onChange((isChecked ? removeParticipant : addParticipant)(lineup, side, participant)),
    };

    if (participant.guestName === undefined)
      return <RegisteredPlayerChoice key={participant.userId} userId={participant.userId} {...choiceProps} />;
    return (
      <Choice key={`guest/${participant.guestName}`} name={participant.guestName} {...choiceProps}>
        <Avatar name={participant.guestName} size={AVATAR_SIZE} />
      </Choice>
    );
  }

  const roleName = side === 'A' ? 'partner' : 'opponent';
  const pickerSheet = (
    <PlayerPickerSheet
      title={`Choose your ${roleName}`}
      sport={sport}
      preferredIds={preferredIds}
      onSelect={(userId) => onChange(addParticipant(lineup, side, { userId }))}
      onAddGuest={(guestName) => onChange(addParticipant(lineup, side, { guestName }))}
    />
  );

  return (
    <Row gap={0}>
      {participants.map(renderChoice)}
      <Choice name={`Search for your ${roleName}`} onPress={() => showSheet(pickerSheet)}>
        <View style={styles.searchCircle}>
          <Icon name="search" />
        </View>
      </Choice>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: { width: `${100 / (CHOICE_COUNT + 1)}%`, alignItems: 'center', gap: 1 },
  ring: { padding: 2, borderRadius: AVATAR_SIZE, borderWidth: 2, borderColor: colors.transparent },
  checkedRing: { borderColor: colors.link },
  searchCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
