import {
  formatCount,
  formatTournamentDates,
  SPORT_NAMES,
  type Tournament,
  TOURNAMENT_FORMAT_NAMES,
  type TournamentState,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { Tag, type TagProps } from '../Tag';

const STATE_TAGS: Record<TournamentState, TagProps> = {
  draft: { label: 'DRAFT', tone: 'onFill', icon: 'eye-off' },
  open: { label: 'OPEN', tone: 'accent' },
  running: { label: 'RUNNING', tone: 'accent' },
  finished: { label: 'FINISHED', tone: 'onFill' },
};

/** "6 players" or "7 pairs". */
export function formatEntryCount({ entries, matchFormat }: Tournament): string {
  return formatCount(entries.length, matchFormat === 'singles' ? 'player' : 'pair');
}

/** Returns "Padel doubles", "Knock-out" and "9–10 Jan · 7 pairs". */
export function useTournamentSummary(tournament: Tournament): {
  category: string;
  formatName: string;
  details: string;
} {
  const { sport, matchFormat, format, entries } = tournament;
  const entryText = entries.length > 0 ? formatEntryCount(tournament) : 'No entries yet';

  return {
    category: `${SPORT_NAMES[sport]} ${matchFormat}`,
    formatName: TOURNAMENT_FORMAT_NAMES[format],
    details: joinDetails(formatTournamentDates(tournament, useNow()), entryText),
  };
}

/** The format, state, name and dates, for use on a `HeroCard`. */
export function TournamentHeading({
  tournament,
  isSmall,
}: {
  tournament: Tournament;
  isSmall?: boolean;
}): ReactElement {
  const { category, formatName, details } = useTournamentSummary(tournament);
  const isCompact = useIsCompact();

  return (
    <Column gap={isSmall ? 2 : 4}>
      <Row gap={8}>
        <Row gap={0} canWrap isFlexible style={isCompact && { columnGap: SPACING.gap }}>
          <AppText variant="label" color="onFillMuted">
            {isCompact ? category : `${category} · `}
          </AppText>
          <AppText variant="label" color="onFillMuted">
            {formatName}
          </AppText>
        </Row>
        <Tag {...STATE_TAGS[tournament.state]} />
      </Row>
      <AppText
        variant={isSmall ? 'heading' : 'heroTitle'}
        color="onFill"
        numberOfLines={isSmall ? 2 : undefined}
      >
        {tournament.name}
      </AppText>
      <AppText variant={isSmall ? 'caption' : 'body'} color="onFillMuted">
        {details}
      </AppText>
    </Column>
  );
}
