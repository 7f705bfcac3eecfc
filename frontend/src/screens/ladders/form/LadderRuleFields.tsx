import { LADDER_BOUNDS, type LadderRules, type LadderSettings } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';

import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { StepperRow } from '../../../components/StepperRow';
import { SwitchRow } from '../../../components/SwitchRow';

interface RuleStepperProps {
  control: Control<LadderSettings>;
  name: Exclude<keyof LadderRules, 'hasStrictForfeits'>;
  title: string;
  subtitle: string;
}

function RuleStepper({ control, name, ...rowProps }: RuleStepperProps): ReactElement {
  // The error on `lossPts` also depends on `winPts`.
  const { field } = useController({ control, name, rules: { deps: 'lossPts' } });
  return <StepperRow {...rowProps} {...LADDER_BOUNDS[name]} value={field.value} onChange={field.onChange} />;
}

export function LadderRuleFields({ control }: { control: Control<LadderSettings> }): ReactElement {
  const { errors } = useFormState({ control });
  const { field: strictForfeitsField } = useController({ control, name: 'hasStrictForfeits' });

  return (
    <>
      <Section label="Challenges">
        <ListCard>
          <RuleStepper control={control} name="range" title="Range" subtitle="Places above a player" />
          <RuleStepper
            control={control}
            name="respondDays"
            title="Days to answer"
            subtitle="Then it’s a forfeit"
          />
          <RuleStepper control={control} name="playDays" title="Days to play" subtitle="From accepting" />
        </ListCard>
      </Section>
      <Section label="Points">
        <ListCard>
          <RuleStepper control={control} name="winPts" title="For a win" subtitle="Played or by forfeit" />
          <RuleStepper control={control} name="lossPts" title="For a loss" subtitle="Rewards playing" />
        </ListCard>
        <FieldError message={errors.lossPts?.message} />
      </Section>
      <Section label="Optional rules">
        <ListCard>
          <RuleStepper
            control={control}
            name="cooldownDays"
            title="Rematch cooldown"
            subtitle="Days to wait; 0 is off"
          />
          <SwitchRow
            title="Strict forfeits"
            subtitle="A player who declines or ignores a challenge loses their place"
            isOn={strictForfeitsField.value}
            onChange={strictForfeitsField.onChange}
          />
        </ListCard>
      </Section>
    </>
  );
}
