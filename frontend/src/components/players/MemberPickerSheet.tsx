import type { Sport } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useGroupMemberships } from '../../hooks/players';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Layout';
import { SearchField } from '../SearchField';
import { ListSheet } from '../sheets/ListSheet';
import { useCloseSheet } from '../sheets/SheetHost';
import { EmptyState } from '../states/EmptyState';
import { TextButton } from '../TextButton';
import { PlayerRow } from './PlayerRow';

interface MemberPickerSheetProps {
  title: string;
  groupId: string;
  sport?: Sport;
  /** Shown with `unavailableReason`, and not selectable. */
  unavailableIds?: readonly string[];
  unavailableReason?: string;
  /** Requires exactly this many members. By default any number from one is accepted. */
  requiredCount?: number;
  submitLabel: string;
  /** Receives the ids in the order they were chosen. The sheet stays open until the promise resolves. */
  onSubmit: (userIds: string[]) => Promise<unknown>;
}

/** Picks one or more members of a group. */
export function MemberPickerSheet({
  title,
  groupId,
  sport,
  unavailableIds = [],
  unavailableReason = 'Already entered',
  requiredCount,
  submitLabel,
  onSubmit,
}: MemberPickerSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const membersQuery = useGroupMemberships(groupId, searchText);
  const memberIds = membersQuery.data?.map((membership) => membership.userId);
  const submission = useMutation({ mutationFn: () => onSubmit(selectedIds), onSuccess: closeSheet });

  const unselectedIds =
    memberIds?.filter((id) => !unavailableIds.includes(id) && !selectedIds.includes(id)) ?? [];
  const canSubmit =
    requiredCount === undefined ? selectedIds.length > 0 : selectedIds.length === requiredCount;

  function toggleMember(userId: string): void {
    if (selectedIds.includes(userId)) setSelectedIds(selectedIds.filter((id) => id !== userId));
    else setSelectedIds([...selectedIds, userId].slice(requiredCount === undefined ? 0 : -requiredCount));
  }

  function renderMember({ id }: { id: string }): ReactElement {
    if (unavailableIds.includes(id)) return <PlayerRow userId={id} subtitle={unavailableReason} />;
    return (
      <PlayerRow
        userId={id}
        sport={sport}
        isChecked={selectedIds.includes(id)}
        onPress={() => toggleMember(id)}
      />
    );
  }

  return (
    <ListSheet
      title={title}
      query={{ ...membersQuery, data: memberIds?.map((id) => ({ id })) }}
      header={
        <>
          <SearchField label="Search members" value={searchText} onChangeText={setSearchText} />
          <Row>
            <AppText variant="label" color="textMuted" isFlexible>{`${selectedIds.length} selected`}</AppText>
            {requiredCount === undefined && unselectedIds.length > 0 && (
              <TextButton
                label={membersQuery.hasMore ? 'Select all shown' : 'Select all'}
                onPress={() => setSelectedIds([...selectedIds, ...unselectedIds])}
              />
            )}
          </Row>
        </>
      }
      renderItem={renderMember}
      empty={
        <EmptyState
          icon="search"
          sport={sport}
          title="Nobody by that name"
          message="Only members of the group are listed. Check the spelling, or invite them first."
        />
      }
      footer={
        <Button
          label={submitLabel}
          isDisabled={!canSubmit}
          isBusy={submission.isPending}
          onPress={submission.mutate}
        />
      }
    />
  );
}
