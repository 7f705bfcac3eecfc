import { type Challenge, type CommandRequest, removeDuplicates } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { formatChallengeLabel } from './formatChallengeLabel';
import { ChipSelect } from '../../components/Chip';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FormTextField } from '../../components/FormTextField';
import { ListCard } from '../../components/ListCard';
import { SportSelect } from '../../components/SportSelect';
import { SwitchRow } from '../../components/SwitchRow';
import { FORM_HISTORY_LENGTH, useRecentActivities } from '../../hooks/activities';

const RECENT_PLACE_COUNT = 4;

export type ProposalFormValues = Omit<CommandRequest<'proposeMatch'>, 'proposalId' | 'userId'>;

interface FieldProps {
  control: Control<ProposalFormValues>;
}

/** The sport, the time, and a switch for each of `challenges`. A chosen challenge fixes the sport. */
export function MatchFields({ control, challenges }: FieldProps & { challenges: Challenge[] }): ReactElement {
  const { value: sport, onChange: changeSport } = useController({ control, name: 'sport' }).field;
  const { value: start, onChange: changeStart } = useController({ control, name: 'start' }).field;
  const { value: challengeId, onChange: changeChallengeId } = useController({
    control,
    name: 'challengeId',
  }).field;

  function toggleChallenge(challenge: Challenge, isOn: boolean): void {
    changeChallengeId(isOn ? challenge.id : null);
    changeSport(challenge.sport);
  }

  return (
    <>
      {challengeId === null && <SportSelect value={sport} onChange={changeSport} />}
      <ListCard>
        <DateTimeRow
          title="When"
          sheetTitle="When do you want to play?"
          direction="future"
          value={start}
          onChange={changeStart}
        />
        {challenges.map((challenge) => (
          <SwitchRow
            key={challenge.id}
            icon="podium-outline"
            tone="success"
            title="Ladder challenge"
            subtitle={formatChallengeLabel(challenge)}
            isOn={challenge.id === challengeId}
            onChange={(isOn) => toggleChallenge(challenge, isOn)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The typed place, with the viewer's recent places as shortcuts. */
export function PlaceField({ control }: FieldProps): ReactElement {
  const { value: place, onChange: changePlace } = useController({ control, name: 'place' }).field;
  const { data: activities = [] } = useRecentActivities(FORM_HISTORY_LENGTH);
  const options = removeDuplicates(activities.map(({ location }) => location))
    .filter((location) => location !== '')
    .slice(0, RECENT_PLACE_COUNT)
    .map((location) => ({ value: location, label: location }));

  return (
    <>
      <FormTextField
        control={control}
        name="place"
        label="Where"
        icon="location-outline"
        placeholder="Club or court"
        returnKeyType="done"
      />
      {options.length > 0 && <ChipSelect options={options} value={place} onChange={changePlace} />}
    </>
  );
}
