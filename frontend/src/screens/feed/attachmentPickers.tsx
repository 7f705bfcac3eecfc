import {
  formatScore,
  MATCH_FORMAT_NAMES,
  type MatchActivity,
  type MatchFormat,
  type Sport,
  SPORT_NAMES,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { getAttachableMatchesSpec } from '../../api/feed';
import { getGroupTournamentsSpec } from '../../api/tournaments';
import { SportIcon } from '../../components/artwork/SportIcon';
import { useMatchTitle } from '../../components/links/useMatchTitle';
import { ListRow } from '../../components/ListRow';
import { ListSheet } from '../../components/sheets/ListSheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { useUserId } from '../../context/AccountContext';
import { useGroupLadders } from '../../hooks/ladders';
import { type ListState, useLiveList } from '../../hooks/useLiveQuery';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

export interface AttachmentPickerProps {
  title: string;
  groupId: string;
  onSelect: (id: string) => void;
}

interface TargetListSheetProps<Item> extends AttachmentPickerProps {
  query: ListState<Item>;
  renderRow: (item: Item, onPress: () => void) => ReactElement;
  emptyMessage: string;
}

function TargetListSheet<Item extends { id: string }>({
  title,
  query,
  renderRow,
  emptyMessage,
  onSelect,
}: TargetListSheetProps<Item>): ReactElement {
  const closeSheet = useCloseSheet();

  function selectItem({ id }: Item): void {
    closeSheet();
    onSelect(id);
  }

  return (
    <ListSheet
      title={title}
      query={query}
      renderItem={(item) => renderRow(item, () => selectItem(item))}
      empty={<EmptyState icon="link" title="Nothing to attach yet" message={emptyMessage} />}
    />
  );
}

interface CompetitionRowProps {
  competition: { name: string; sport: Sport };
  format: MatchFormat;
  onPress: () => void;
}

function CompetitionRow({
  competition: { name, sport },
  format,
  onPress,
}: CompetitionRowProps): ReactElement {
  const subtitle = joinDetails(SPORT_NAMES[sport], MATCH_FORMAT_NAMES[format]);
  return <ListRow leading={<SportIcon sport={sport} />} title={name} subtitle={subtitle} onPress={onPress} />;
}

function MatchRow({
  activity: { sport, start, match },
  onPress,
}: {
  activity: MatchActivity;
  onPress: () => void;
}): ReactElement {
  const title = useMatchTitle(match);

  return (
    <ListRow
      leading={<SportIcon sport={sport} />}
      title={title}
      subtitle={joinDetails(formatScore(match, match.winner), formatDate(start))}
      onPress={onPress}
    />
  );
}

export function LadderPickerSheet(props: AttachmentPickerProps): ReactElement {
  const laddersQuery = useGroupLadders(props.groupId);

  return (
    <TargetListSheet
      {...props}
      query={laddersQuery}
      renderRow={(ladder, onPress) => (
        <CompetitionRow competition={ladder} format={ladder.format} onPress={onPress} />
      )}
      emptyMessage="This group’s ladders will be listed here."
    />
  );
}

export function TournamentPickerSheet(props: AttachmentPickerProps): ReactElement {
  const tournamentsQuery = useLiveList(getGroupTournamentsSpec(props.groupId, false));

  return (
    <TargetListSheet
      {...props}
      query={tournamentsQuery}
      renderRow={(tournament, onPress) => (
        <CompetitionRow competition={tournament} format={tournament.matchFormat} onPress={onPress} />
      )}
      emptyMessage="This group’s tournaments will be listed here once they open."
    />
  );
}

export function MatchPickerSheet(props: AttachmentPickerProps): ReactElement {
  const matchesQuery = useLiveList(getAttachableMatchesSpec(useUserId()));

  return (
    <TargetListSheet
      {...props}
      query={matchesQuery}
      renderRow={(activity, onPress) => <MatchRow activity={activity} onPress={onPress} />}
      emptyMessage="Your matches will be listed here once their scores are confirmed."
    />
  );
}
