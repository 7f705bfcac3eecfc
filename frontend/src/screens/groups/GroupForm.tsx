import { type CommandRequest, type Group, groupInputSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ChipSelect } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { formatGroupSport, GroupHero } from '../../components/groups/GroupHero';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Footer } from '../../components/screen/Footer';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { SPORT_OPTIONS } from '../../components/SportSelect';
import { useCommand } from '../../hooks/useCommand';
import { useIsCompact } from '../../hooks/useIsCompact';

const GROUP_SPORT_OPTIONS = [{ value: null, label: formatGroupSport(null) }, ...SPORT_OPTIONS];

interface GroupFormProps {
  /** Omitted for a new group. */
  group?: Group;
  onSaved: (groupId: string) => void;
}

export function GroupForm({ group, onSaved }: GroupFormProps): ReactElement {
  const isCompact = useIsCompact();
  const [groupId] = useState(() => group?.id ?? randomUUID());
  const { control, formState, handleSubmit } = useForm<CommandRequest<'createGroup'>>({
    resolver: zodResolver(groupInputSchema),
    // A new group has no default for `isListed`, so that nobody publishes one by accident.
    defaultValues: {
      groupId,
      name: group?.name ?? '',
      sport: group?.sport ?? null,
      isListed: group?.isListed,
    },
  });
  const name = useWatch({ control, name: 'name' });
  const { value: sport, onChange: setSport } = useController({ control, name: 'sport' }).field;
  const { value: isListed, onChange: setIsListed } = useController({ control, name: 'isListed' }).field;
  const isInviteOnly = isListed === false;

  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saveGroup = useCommand(group ? 'updateGroup' : 'createGroup', {
    successMessage: group ? 'Group updated' : 'Group created',
  });

  function closeForm(): void {
    allowLeaving();
    onSaved(groupId);
  }

  return (
    <>
      <ScrollContent>
        {!isCompact && (
          <GroupHero
            group={{
              name: name.trim() || 'Your group',
              sport,
              isListed: !isInviteOnly,
              memberCount: group?.memberCount ?? 1,
            }}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label="Group name"
          placeholder="Your club, team or crew"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Section label="Sport">
          <ChipSelect canWrap options={GROUP_SPORT_OPTIONS} value={sport} onChange={setSport} />
        </Section>
        <Section label="Who can join">
          <ListCard>
            <ListRow
              icon="globe-outline"
              tone="success"
              title="Listed"
              subtitle="Anyone can find it and join"
              isChecked={isListed === true}
              onPress={() => setIsListed(true)}
            />
            <ListRow
              icon="lock-closed-outline"
              tone="warning"
              title="Invite-only"
              subtitle="Only players with the code or link"
              isChecked={isInviteOnly}
              onPress={() => setIsListed(false)}
            />
          </ListCard>
        </Section>
      </ScrollContent>
      <Footer>
        <FieldError message={formState.errors.isListed?.message} />
        <Button
          label={group ? 'Save changes' : 'Create group'}
          isBusy={saveGroup.isPending}
          onPress={handleSubmit((input) => saveGroup.mutate(input, { onSuccess: closeForm }))}
        />
      </Footer>
    </>
  );
}
