import { TOURNAMENT_ENTRY_LIMITS } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ADD_ENTRANTS_LABELS, TeamPickerSheet } from './TeamPickerSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useIsOrganiser } from '../../../hooks/tournaments';
import { useCommand } from '../../../hooks/useCommand';
import type { TournamentProps } from '../props';

/** Heads the entrants before the start, with the organiser's button for adding more. */
export function SeedsHeading({ tournament }: TournamentProps): ReactElement {
  const { id: tournamentId, groupId, format, entries, hasCustomSeeds } = tournament;
  const showSheet = useShowSheet();
  const isOrganiser = useIsOrganiser(groupId);
  const addEntries = useCommand('addTournamentEntries', { successMessage: 'Entered' });
  const entryLimit = TOURNAMENT_ENTRY_LIMITS[format];

  function pickTeams(): void {
    showSheet(
      <TeamPickerSheet
        tournament={tournament}
        onSubmit={(teams) => addEntries.mutateAsync({ tournamentId, teams })}
      />,
    );
  }

  return (
    <Row style={{ marginTop: 6 }}>
      <Column gap={2} isFlexible>
        <AppText role="heading" variant="label" color="textMuted">
          Entrants
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`Up to ${entryLimit}, seeded by ${hasCustomSeeds ? 'the organiser' : 'rating'}`}
        </AppText>
      </Column>
      {isOrganiser && entries.length < entryLimit && (
        <Button
          isSmall
          variant="tinted"
          icon="add"
          label={ADD_ENTRANTS_LABELS[tournament.matchFormat]}
          onPress={pickTeams}
        />
      )}
    </Row>
  );
}
