import type { Challenge, Proposal } from '@crosscourt/domain';

import { type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import { getOwnOpenChallengesSpec } from '../api/ladders';
import { getProposalSpec, getScheduledChallengeSpec } from '../api/messages';
import { useUserId } from '../context/AccountContext';

interface ProposalWithChallenge {
  /** Undefined while loading, and null once its proposer's account is deleted. */
  proposal: Proposal | null | undefined;
  challenge: Challenge | null;
}

export function useProposal(proposalId: string): ProposalWithChallenge {
  const { data: proposal } = useLiveDocument(getProposalSpec(proposalId));
  const { data: challenge = null } = useLiveDocument(
    proposal?.challengeId ? getScheduledChallengeSpec(proposal.challengeId) : null,
  );
  return { proposal, challenge };
}

export function useOwnOpenChallenges(): QueryState<Challenge[]> {
  return useLiveList(getOwnOpenChallengesSpec(useUserId()));
}
