import { type Ladder, splitIntoChunks, TEAM_SIZES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { MemberPickerSheet } from '../../../components/players/MemberPickerSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useCommand } from '../../../hooks/useCommand';

export function AddEntriesButton({ ladder }: { ladder: Ladder }): ReactElement {
  const showSheet = useShowSheet();
  const addEntries = useCommand('addLadderEntries', { successMessage: 'Added to the ladder' });
  const teamSize = TEAM_SIZES[ladder.format];
  const isSingles = ladder.format === 'singles';
  const label = isSingles ? 'Add players' : 'Add a pair';

  const pickerSheet = (
    <MemberPickerSheet
      title={label}
      groupId={ladder.groupId}
      sport={ladder.sport}
      unavailableIds={ladder.playerIds}
      unavailableReason="On the ladder"
      requiredCount={isSingles ? undefined : teamSize}
      submitLabel="Add to ladder"
      onSubmit={(userIds) =>
        addEntries.mutateAsync({ ladderId: ladder.id, teams: splitIntoChunks(userIds, teamSize) })
      }
    />
  );
  return <Button label={label} icon="person-add-outline" onPress={() => showSheet(pickerSheet)} />;
}
