import { formatScore, getScoreWinner, type MatchActivity, validateScore } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { buildOptions } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetHost';
import { useCommand } from '../../../hooks/useCommand';
import { buildScoreCells, parseScoreCells } from '../score/scoreCells';
import { ScoreGrid } from '../score/ScoreGrid';
import { useSideNames } from '../useSideNames';

const DECISION_NAMES = { uphold: 'Uphold', correct: 'Correct', void: 'Void' };
const SUBMIT_LABELS = { uphold: 'Uphold the score', correct: 'Save corrected score', void: 'Void the match' };

export function ResolveDisputeSheet({
  activity: { id: activityId, revision, sport, match },
}: {
  activity: MatchActivity;
}): ReactElement {
  const closeSheet = useCloseSheet();
  const sideNames = useSideNames(match);
  const [decision, setDecision] = useState<keyof typeof DECISION_NAMES>('uphold');
  const [cells, setCells] = useState(() => buildScoreCells(match.sets));
  const resolveDispute = useCommand('resolveDispute', {
    successMessage: 'Dispute settled',
    onSuccess: closeSheet,
  });

  const sets = parseScoreCells(cells);
  const scoreError = decision === 'correct' ? validateScore(sets) : null;
  const explanations = {
    uphold: `The result stands as logged: ${sideNames[match.winner]} won ${formatScore(match, match.winner)}.`,
    correct: 'The match is confirmed with the score you enter here.',
    void: 'The match doesn’t count, and the challenge reopens so it can be replayed.',
  };

  function submitDecision(): void {
    const outcome = { sets, completion: 'completed', winner: getScoreWinner(sets) } as const;
    resolveDispute.mutate({
      activityId,
      revision,
      resolution: decision === 'correct' ? { type: decision, outcome } : { type: decision },
    });
  }

  return (
    <Sheet title="Settle the dispute">
      <SegmentedControl options={buildOptions(DECISION_NAMES)} value={decision} onChange={setDecision} />
      <AppText color="textMuted">{`${explanations[decision]} This can’t be undone.`}</AppText>
      {decision === 'correct' && (
        <ScoreGrid
          sport={sport}
          lineup={match}
          cells={cells}
          error={scoreError?.message}
          onChange={setCells}
        />
      )}
      <Button
        label={SUBMIT_LABELS[decision]}
        variant={decision === 'void' ? 'danger' : 'primary'}
        isDisabled={scoreError !== null}
        isBusy={resolveDispute.isPending}
        onPress={submitDecision}
      />
    </Sheet>
  );
}
