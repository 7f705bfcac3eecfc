import { getMatchSourceKey } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { UpcomingMatchSheet } from './UpcomingMatchSheet';
import { useUpcomingMatchText } from './useUpcomingMatchText';
import { SportIcon } from '../../components/artwork/SportIcon';
import { ExpandableSection } from '../../components/ExpandableSection';
import { ListRow } from '../../components/ListRow';
import { useShowSheet } from '../../components/sheets/SheetHost';
import type { UpcomingMatch } from '../../hooks/agenda/types';
import { joinDetails } from '../../utils/joinDetails';

function UpcomingMatchRow({ match }: { match: UpcomingMatch }): ReactElement {
  const showSheet = useShowSheet();
  const { title, schedule } = useUpcomingMatchText(match);

  return (
    <ListRow
      leading={<SportIcon sport={match.sport} />}
      title={title}
      subtitle={joinDetails(schedule, match.place === '' && match.label)}
      onPress={() => showSheet(<UpcomingMatchSheet match={match} />)}
    />
  );
}

export function UpcomingMatchesSection({ matches }: { matches: UpcomingMatch[] }): ReactElement {
  return (
    <ExpandableSection
      label="Upcoming matches"
      rows={matches.map((match) => (
        <UpcomingMatchRow key={getMatchSourceKey(match.source)} match={match} />
      ))}
    />
  );
}
