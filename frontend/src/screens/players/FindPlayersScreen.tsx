import type { Sport, User } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { PlayerFilterChips } from './PlayerFilterChips';
import { RatingFigure } from './RatingFigure';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Avatar } from '../../components/players/Avatar';
import { formatPlayerRatings } from '../../components/players/PlayerRow';
import { getLevelName } from '../../components/ratings/levelDescriptions';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { type PlayerFilter, usePlayerDirectory } from '../../hooks/playerSearch';
import type { RootScreenProps } from '../../navigation/routes';

/** Unlike `PlayerRow`, it shows the document that the search has already read. */
function SearchResultRow({ user, sport }: { user: User; sport: Sport | undefined }): ReactElement {
  const navigation = useNavigation();
  const sportRating = sport && user.ratings[sport];

  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={user.name}
      subtitle={sportRating ? getLevelName(sportRating.rating) : formatPlayerRatings(user)}
      trailing={sportRating && <RatingFigure sportRating={sportRating} />}
      onPress={() => navigation.navigate('PlayerProfile', { userId: user.id })}
    />
  );
}

export function FindPlayersScreen({ navigation }: RootScreenProps<'FindPlayers'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<PlayerFilter | null>(null);
  const playersQuery = usePlayerDirectory(searchText, filter);

  return (
    <Screen>
      <ScreenHeader title="Find players" />
      <Toolbar>
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
        <PlayerFilterChips filter={filter} onChange={setFilter} />
      </Toolbar>
      <PagedList
        isGrouped
        query={playersQuery}
        renderItem={(user) => <SearchResultRow user={user} sport={filter?.sport} />}
        empty={
          <EmptyState
            icon="search"
            sport={filter?.sport}
            title="No players found"
            message={
              filter
                ? 'Try another sport or a wider level range.'
                : 'Check the spelling, or invite them to Crosscourt.'
            }
          >
            {filter ? (
              <Button label="Clear filters" onPress={() => setFilter(null)} />
            ) : (
              <Button label="Invite a friend" onPress={() => navigation.navigate('Contacts')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
