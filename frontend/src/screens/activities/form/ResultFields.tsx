import type { MatchCompletion, Side } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { buildOptions, type Option } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ScoreGrid } from '../score/ScoreGrid';
import { useSideNames } from '../useSideNames';
import type { ActivityFormValues } from './formValues';
import { RatingAtStake } from './RatingAtStake';

const UNFINISHED_OPTIONS: Option<MatchCompletion>[] = [
  { value: 'retired', label: 'Retired' },
  { value: 'walkover', label: 'Walkover' },
];

export function ResultFields({
  control,
  values,
}: {
  control: Control<ActivityFormValues>;
  values: ActivityFormValues;
}): ReactElement {
  const { sport, lineup, scoreCells, completion, winner } = values;
  const sideNames = useSideNames(lineup);
  const {
    field: { onChange: changeScore },
    fieldState: scoreState,
  } = useController({ control, name: 'scoreCells' });
  const {
    field: { onChange: changeWinner },
    fieldState: winnerState,
  } = useController({ control, name: 'winner' });
  const {
    field: { onChange: changeCompletion },
  } = useController({ control, name: 'completion' });

  return (
    <>
      {completion !== 'completed' && (
        <>
          <Section label="Why it didn’t finish">
            <SegmentedControl options={UNFINISHED_OPTIONS} value={completion} onChange={changeCompletion} />
          </Section>
          <Section label="Who won">
            <SegmentedControl
              options={buildOptions<Side>({ A: `${sideNames.A} won`, B: `${sideNames.B} won` })}
              value={winner}
              onChange={changeWinner}
            />
            <FieldError message={winnerState.error?.message} />
          </Section>
        </>
      )}
      {completion !== 'walkover' && (
        <ScoreGrid
          sport={sport}
          lineup={lineup}
          cells={scoreCells}
          error={scoreState.error?.message}
          onChange={changeScore}
        >
          <RatingAtStake values={values} />
        </ScoreGrid>
      )}
    </>
  );
}
