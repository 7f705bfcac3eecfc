import { MATCH_FORMAT_NAMES, type MatchSource } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { ActivityFormValues } from './formValues';
import { changeFormat } from './lineupEditing';
import { PlayerChoices } from './PlayerChoices';
import { buildOptions } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useUserId } from '../../../context/AccountContext';
import { useSession } from '../../../hooks/openPlay';

const FORMAT_OPTIONS = buildOptions(MATCH_FORMAT_NAMES);

export function LineupFields({
  control,
  source,
}: {
  control: Control<ActivityFormValues>;
  source: MatchSource | null;
}): ReactElement {
  const viewerId = useUserId();
  const sport = useWatch({ control, name: 'sport' });
  const {
    field: { value: lineup, onChange },
    fieldState,
  } = useController({ control, name: 'lineup' });
  const { data: session } = useSession(source?.type === 'session' ? source.sessionId : null);

  const choiceProps = {
    sport,
    lineup,
    onChange,
    preferredIds: session?.players.filter((userId) => userId !== viewerId) ?? [],
  };
  const isDoubles = lineup.format === 'doubles';

  return (
    <>
      <Section
        label={isDoubles ? 'Partner' : 'Opponent'}
        action={
          <SegmentedControl
            options={FORMAT_OPTIONS}
            value={lineup.format}
            onChange={(format) => onChange(changeFormat(lineup, format))}
          />
        }
      >
        <PlayerChoices side={isDoubles ? 'A' : 'B'} {...choiceProps} />
      </Section>
      {isDoubles && (
        <Section label="Opponents">
          <PlayerChoices side="B" {...choiceProps} />
        </Section>
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
