import { type ReactElement, useState } from 'react';

import { ListedGroupList } from './ListedGroupList';
import { OwnGroupList } from './OwnGroupList';
import { Button } from '../../components/Button';
import { buildOptions } from '../../components/Chip';
import { Screen } from '../../components/screen/Screen';
import { TabHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps } from '../../navigation/routes';

const TAB_LABELS = { own: 'My groups', listed: 'Discover' };

export function GroupsScreen({ navigation }: TabScreenProps<'Groups'>): ReactElement {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('own');

  return (
    <Screen>
      <TabHeader title="Groups">
        <Button
          isSmall
          label="Contacts"
          icon="person-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Contacts')}
        />
      </TabHeader>
      <Toolbar>
        <SegmentedControl options={buildOptions(TAB_LABELS)} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === 'own' ? <OwnGroupList onDiscover={() => setTab('listed')} /> : <ListedGroupList />}
    </Screen>
  );
}
