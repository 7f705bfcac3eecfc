import { nameSchema, type Sport } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useConnectedPlayerIds } from '../../hooks/players';
import { createLoadedQuery } from '../../hooks/useLiveQuery';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { PlayerRow } from './PlayerRow';
import { ListSheet } from '../sheets/ListSheet';
import { useCloseSheet } from '../sheets/SheetHost';
import { EmptyState } from '../states/EmptyState';

interface PlayerPickerSheetProps {
  title: string;
  /** Shows each player's rating in this sport only. */
  sport?: Sport;
  /** Listed first, whether or not they are contacts. */
  preferredIds?: readonly string[];
  excludedIds?: readonly string[];
  onSelect: (userId: string) => void;
  /** Offers the typed name as a guest. */
  onAddGuest?: (name: string) => void;
}

/** Picks one of the viewer's recent opponents, contacts or fellow group members. */
export function PlayerPickerSheet({
  title,
  sport,
  preferredIds = [],
  excludedIds = [],
  onSelect,
  onAddGuest,
}: PlayerPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const [searchText, setSearchText] = useState('');
  const { playerIds, loadMore } = useConnectedPlayerIds(searchText, preferredIds);

  const rows = playerIds.filter((id) => !excludedIds.includes(id)).map((id) => ({ id }));
  const { data: guestName, error: nameError } = nameSchema.safeParse(searchText);

  function submitChoice(onChosen: (choice: string) => void, choice: string): void {
    closeSheet();
    onChosen(choice);
  }

  return (
    <ListSheet
      title={title}
      query={{ ...createLoadedQuery(rows), loadMore }}
      header={
        <>
          <SearchField
            label={onAddGuest ? 'Search, or name a guest' : 'Search players'}
            value={searchText}
            onChangeText={setSearchText}
          />
          <FieldError message={nameError?.issues[0]?.message} />
          {onAddGuest && guestName ? (
            <ListCard>
              <ListRow
                icon="person-add-outline"
                title={`Add “${guestName}” as a guest`}
                subtitle="Counts in your stats, not your rating"
                onPress={() => submitChoice(onAddGuest, guestName)}
              />
            </ListCard>
          ) : null}
        </>
      }
      renderItem={({ id }) => (
        <PlayerRow userId={id} sport={sport} onPress={() => submitChoice(onSelect, id)} />
      )}
      empty={
        <EmptyState
          icon="people"
          sport={sport}
          title={searchText ? 'Nobody by that name' : 'No players yet'}
          message="Your contacts and the members of your groups are listed here."
        >
          <Button label="Add a contact" variant="tinted" onPress={() => navigation.navigate('Contacts')} />
        </EmptyState>
      }
    />
  );
}
