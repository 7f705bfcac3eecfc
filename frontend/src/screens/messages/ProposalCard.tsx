import { getProposalStatus, type ProposalStatus, type ProposalTerms, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatChallengeLabel } from './formatChallengeLabel';
import { ProposalActions } from './ProposalActions';
import { AppText } from '../../components/AppText';
import { SportIcon } from '../../components/artwork/SportIcon';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SkeletonBlock } from '../../components/states/Skeleton';
import { Tag, type TagProps } from '../../components/Tag';
import { useUserId } from '../../context/AccountContext';
import { useProposal } from '../../hooks/messageProposals';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import type { IconName } from '../../theme/icons';
import { RADII } from '../../theme/layout';
import { formatDate, formatTime } from '../../utils/formatDates';

const STATUS_TAGS: Record<ProposalStatus, TagProps> = {
  pending: { label: 'Waiting for an answer', tone: 'warning', icon: 'time' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'checkmark-circle' },
  awaiting_score: { label: 'Waiting for the score', tone: 'link', icon: 'create' },
  played: { label: 'Score recorded', tone: 'success', icon: 'checkmark-done' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time' },
};

const CLOSED_STATUSES: ProposalStatus[] = ['declined', 'cancelled', 'expired'];

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const isCompact = useIsCompact();

  return (
    <Row gap={8}>
      <Icon name={icon} size={17} color="textMuted" />
      <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" isFlexible>
        {text}
      </AppText>
    </Row>
  );
}

export function ProposalCard({
  proposalId,
  terms,
}: {
  proposalId: string;
  terms: ProposalTerms;
}): ReactElement {
  const { sport, start, place } = terms;
  const now = useNow();
  const userId = useUserId();
  const isCompact = useIsCompact();
  const { proposal, challenge } = useProposal(proposalId);
  const status = proposal ? getProposalStatus(proposal, challenge, now) : null;
  const isClosed = status !== null && CLOSED_STATUSES.includes(status);
  const isAwaitingViewer = status === 'pending' && proposal?.recipientId === userId;

  return (
    <Card>
      <Row accessible>
        <SportIcon sport={sport} size={44} />
        <Column gap={0} isFlexible>
          <AppText variant="label" color="textMuted">
            Match proposal
          </AppText>
          <AppText
            variant={isCompact ? 'button' : 'heading'}
            color={isClosed ? 'textMuted' : 'text'}
            style={isClosed && styles.closed}
          >
            {`${formatDate(start)}, ${formatTime(start)}`}
          </AppText>
        </Column>
      </Row>
      <Column gap={4}>
        <DetailLine icon="location-outline" text={`${SPORT_NAMES[sport]} at ${place}`} />
        {challenge && <DetailLine icon="podium-outline" text={formatChallengeLabel(challenge)} />}
      </Column>
      {status && !isAwaitingViewer && (
        <Row>
          <Tag {...STATUS_TAGS[status]} />
        </Row>
      )}
      {proposal && status && <ProposalActions proposal={proposal} challenge={challenge} status={status} />}
      {proposal === undefined && <SkeletonBlock height={38} radius={RADII.chip} />}
    </Card>
  );
}

const styles = StyleSheet.create({ closed: { textDecorationLine: 'line-through' } });
