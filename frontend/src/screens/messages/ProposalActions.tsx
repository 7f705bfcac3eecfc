import {
  type Challenge,
  getChallengeTeams,
  type Proposal,
  type ProposalStatus,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useUserId } from '../../context/AccountContext';
import { buildProposedMatch } from '../../hooks/agenda/useProposalAgenda';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useCommand } from '../../hooks/useCommand';
import { usePlayerName } from '../../hooks/users';

interface ProposalActionsProps {
  proposal: Proposal;
  challenge: Challenge | null;
  status: ProposalStatus;
}

/** Returns the buttons that the viewer has for a proposal with `status`. */
function useProposalButtons({ proposal, challenge, status }: ProposalActionsProps): ButtonProps[] {
  const { id: proposalId, proposerId, recipientId, sport, start, place } = proposal;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const addToCalendar = useAddToCalendar();
  const userId = useUserId();
  const opponentName = usePlayerName(userId === proposerId ? recipientId : proposerId);
  const acceptance = useCommand('answerProposal', { successMessage: 'Match agreed' });
  const refusal = useCommand('answerProposal');
  const activityId = proposal.activityId ?? challenge?.activityId;

  function buildCancelButton(label: string): ButtonProps {
    const confirmation = (
      <ConfirmSheet
        title="Cancel this match?"
        message={
          challenge
            ? 'The ladder challenge stays open, so you can propose another time.'
            : 'It’s called off for both of you. You can propose another time.'
        }
        confirmLabel="Cancel match"
        cancelLabel="Keep it"
        onConfirm={() => refusal.mutateAsync({ proposalId, answer: 'cancelled' })}
      />
    );
    return { label, variant: 'secondary', onPress: () => showSheet(confirmation) };
  }

  switch (status) {
    case 'pending':
      if (userId === proposerId) return [buildCancelButton('Cancel proposal')];
      return [
        {
          label: 'Decline',
          variant: 'secondary',
          isBusy: refusal.isPending,
          onPress: () => refusal.mutate({ proposalId, answer: 'declined' }),
        },
        {
          label: 'Accept',
          isBusy: acceptance.isPending,
          onPress: () => acceptance.mutate({ proposalId, answer: 'accepted' }),
        },
      ];
    case 'accepted': {
      const title = `${SPORT_NAMES[sport]} vs ${opponentName}`;
      const event = { title, start, location: place, notes: challenge?.ladderName ?? 'Friendly' };
      return [
        buildCancelButton('Cancel'),
        { label: 'Add to calendar', variant: 'tinted', onPress: () => addToCalendar(event) },
      ];
    }
    case 'awaiting_score': {
      const prefill = {
        ...buildProposedMatch(proposal, userId),
        ...(challenge && getChallengeTeams(challenge, userId)),
      };
      return [
        buildCancelButton('Not played'),
        { label: 'Record score', onPress: () => navigation.navigate('LogActivity', { prefill }) },
      ];
    }
    case 'played':
      if (!activityId) return [];
      return [
        {
          label: 'View match',
          variant: 'tinted',
          onPress: () => navigation.navigate('ActivityDetail', { activityId }),
        },
      ];
    default:
      return [];
  }
}

export function ProposalActions(props: ProposalActionsProps): ReactElement | null {
  const buttons = useProposalButtons(props);
  if (buttons.length === 0) return null;

  return (
    <Row gap={8} canWrap>
      {buttons.map((button) => (
        <Button key={button.label} isSmall isFlexible {...button} />
      ))}
    </Row>
  );
}
