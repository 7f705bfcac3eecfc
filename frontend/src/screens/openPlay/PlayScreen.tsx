import { type ReactElement, useState } from 'react';

import { FilterChips } from './browse/FilterChips';
import { NoSessionsState } from './browse/NoSessionsState';
import { OriginNotice } from './browse/OriginNotice';
import { SessionList } from './browse/SessionList';
import { VenueMap } from './browse/VenueMap';
import { buildOptions } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { TabHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { CLEARED_SESSION_FILTERS, DEFAULT_SESSION_FILTERS } from '../../hooks/openPlayFilters';
import { type DistanceOrigin, useDistanceOrigin } from '../../hooks/openPlayOrigin';
import { useSessionSearch } from '../../hooks/openPlaySearch';
import { useSettings } from '../../hooks/users';
import type { TabScreenProps } from '../../navigation/routes';

type ViewMode = 'list' | 'map';

const VIEW_MODE_OPTIONS = buildOptions<ViewMode>({ list: 'List', map: 'Map' });

function formatSearchArea(origin: DistanceOrigin, maxDistance: number | null, homeArea: string): string {
  if (origin.coordinates === null || maxDistance === null) return 'Find a game';
  return origin.position?.status === 'available' ? 'Near you' : `Near ${homeArea || 'home'}`;
}

export function PlayScreen({ navigation }: TabScreenProps<'Play'>): ReactElement {
  const hasMap = useServices().SessionMap !== null;
  const { homeArea } = useSettings();
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const [filters, setFilters] = useState(DEFAULT_SESSION_FILTERS);
  const origin = useDistanceOrigin({ canPrompt: true });
  const sessionsQuery = useSessionSearch(filters, origin);

  const sessions = sessionsQuery.data ?? [];
  const isEmpty = sessionsQuery.data?.length === 0;
  const createButtonProps = { label: 'Create session', onPress: () => navigation.navigate('SessionForm') };

  const listHeader = (
    <>
      <OriginNotice origin={origin} />
      <ListCard>
        <ListRow
          icon="people-outline"
          title="Find players"
          subtitle="By name, sport and level"
          onPress={() => navigation.navigate('FindPlayers')}
        />
      </ListCard>
    </>
  );

  return (
    <Screen>
      <TabHeader overline={formatSearchArea(origin, filters.maxDistance, homeArea)} title="Open play">
        {hasMap && <SegmentedControl options={VIEW_MODE_OPTIONS} value={viewMode} onChange={setViewMode} />}
      </TabHeader>
      <Toolbar>
        <FilterChips filters={filters} onChange={setFilters} hasOrigin={origin.coordinates !== null} />
      </Toolbar>
      {viewMode === 'map' && sessions.length > 0 ? (
        <VenueMap
          sessions={sessions}
          origin={origin.coordinates}
          action={<IconButton isPrimary icon="add" {...createButtonProps} />}
        />
      ) : (
        <>
          <SessionList
            query={sessionsQuery}
            header={listHeader}
            empty={
              <NoSessionsState
                filters={filters}
                onCreate={createButtonProps.onPress}
                onClearFilters={() => setFilters(CLEARED_SESSION_FILTERS)}
              />
            }
          />
          {!isEmpty && <FloatingButton {...createButtonProps} />}
        </>
      )}
    </Screen>
  );
}
