import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { ActivityFormValues } from './formValues';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';

interface MatchOptionFieldsProps {
  control: Control<ActivityFormValues>;
  isCompetition: boolean;
  /** Called when "Didn't finish" reveals its fields further up the form. */
  onUnfinished: () => void;
}

export function MatchOptionFields({
  control,
  isCompetition,
  onUnfinished,
}: MatchOptionFieldsProps): ReactElement {
  const {
    field: { value: completion, onChange: changeCompletion },
  } = useController({ control, name: 'completion', rules: { deps: ['scoreCells'] } });
  const {
    field: { value: isExcluded, onChange: changeExclusion },
  } = useController({ control, name: 'isExcludedFromRating' });
  const isUnfinished = completion !== 'completed';

  function changeUnfinished(isOn: boolean): void {
    changeCompletion(isOn ? 'retired' : 'completed');
    if (isOn) onUnfinished();
  }

  return (
    <Section label="More options">
      <ListCard>
        <SwitchRow
          icon="bandage-outline"
          tone="warning"
          title="Didn’t finish"
          subtitle="Retired or walkover. Never rated."
          isOn={isUnfinished}
          onChange={changeUnfinished}
        />
        {!isCompetition && !isUnfinished && (
          <SwitchRow
            icon="happy-outline"
            tone="success"
            title="Don’t count for rating"
            subtitle="Your opponent sees this before confirming."
            isOn={isExcluded}
            onChange={changeExclusion}
          />
        )}
      </ListCard>
    </Section>
  );
}
