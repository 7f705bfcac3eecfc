import { getSearchPrefix } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { ContactList } from './ContactList';
import { ContactSearchResults } from './ContactSearchResults';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { SearchField } from '../../components/SearchField';

export function ContactsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader title="Contacts" />
      <Toolbar>
        <SearchField label="Find a player by name" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      {getSearchPrefix(searchText) === null ? (
        <ContactList />
      ) : (
        <ContactSearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
