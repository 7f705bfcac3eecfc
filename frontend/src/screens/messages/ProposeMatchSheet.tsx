import {
  canScheduleChallenge,
  type Challenge,
  getFirstName,
  type Instant,
  proposalFormSchema,
} from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { MatchFields, PlaceField, type ProposalFormValues } from './ProposalFields';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { QueryPlaceholder } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useViewer } from '../../context/ViewerContext';
import { useOwnOpenChallenges } from '../../hooks/messageProposals';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { getPlayerName, useUser } from '../../hooks/users';

const DEFAULT_START_HOUR = 18;

interface ProposeMatchSheetProps {
  opponentId: string;
  /** Preselects this challenge. By default, any open challenge against the opponent is preselected. */
  challengeId?: string;
  onSent?: () => void;
}

/** Returns tomorrow evening, or the challenge's deadline if that is earlier. */
function getDefaultStart(challenge: Challenge | undefined, now: Instant): Instant {
  return Math.min(addDays(now, 1).setHours(DEFAULT_START_HOUR, 0, 0, 0), challenge?.playBy ?? Infinity);
}

function ProposalForm({
  opponentId,
  challengeId,
  onSent,
  openChallenges,
}: ProposeMatchSheetProps & { openChallenges: Challenge[] }): ReactElement {
  const now = useNow();
  const viewer = useViewer();
  const opponent = useUser(opponentId);
  const closeSheet = useCloseSheet();
  const [proposalId] = useState(() => randomUUID());
  const proposeMatch = useCommand('proposeMatch', {
    onSuccess() {
      closeSheet();
      onSent?.();
    },
  });

  const challenges = openChallenges.filter((challenge) =>
    canScheduleChallenge(challenge, [viewer.id, opponentId], now),
  );
  const challenge = challenges.find(({ id }) => id === challengeId) ?? challenges[0];
  const sharedSport = viewer.sports.find((sport) => opponent?.sports.includes(sport));
  const { control, handleSubmit } = useForm<ProposalFormValues>({
    resolver: zodResolver(proposalFormSchema),
    defaultValues: {
      sport: challenge?.sport ?? sharedSport ?? viewer.sports[0],
      start: getDefaultStart(challenge, now),
      place: '',
      challengeId: challenge?.id ?? null,
    },
  });

  return (
    <>
      <MatchFields control={control} challenges={challenges} />
      <PlaceField control={control} />
      <Button
        label={`Send to ${getFirstName(getPlayerName(opponent))}`}
        isBusy={proposeMatch.isPending}
        onPress={handleSubmit((values) => proposeMatch.mutate({ ...values, proposalId, userId: opponentId }))}
      />
    </>
  );
}

export function ProposeMatchSheet(props: ProposeMatchSheetProps): ReactElement {
  const challengesQuery = useOwnOpenChallenges();

  return (
    <Sheet title="Propose a match">
      {challengesQuery.data ? (
        <ProposalForm {...props} openChallenges={challengesQuery.data} />
      ) : (
        <QueryPlaceholder query={challengesQuery} skeleton={<ListSkeleton rowCount={3} />} />
      )}
    </Sheet>
  );
}
