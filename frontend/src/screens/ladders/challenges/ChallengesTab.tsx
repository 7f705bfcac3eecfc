import { findPlayerChallenge, type Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ChallengeDetails } from './ChallengeDetails';
import { ChallengeRow } from './ChallengeRow';
import { DisputesSection } from './DisputesSection';
import { PagedList } from '../../../components/screen/PagedList';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUserId } from '../../../context/AccountContext';
import { useLadderChallenges } from '../../../hooks/ladders';

export function ChallengesTab({ ladder }: { ladder: Ladder }): ReactElement {
  const ownChallenge = findPlayerChallenge(ladder, useUserId());
  const challengesQuery = useLadderChallenges(ladder);

  return (
    <PagedList
      isGrouped
      query={challengesQuery}
      header={
        <>
          <DisputesSection ladder={ladder} />
          {ownChallenge && (
            <Section label="Your challenge">
              <ChallengeDetails ladder={ladder} challenge={ownChallenge} />
            </Section>
          )}
          {Boolean(challengesQuery.data?.length) && <Section label="Around the ladder" />}
        </>
      }
      renderItem={(challenge) => <ChallengeRow ladder={ladder} challenge={challenge} />}
      empty={
        ownChallenge ? null : (
          <EmptyState
            icon="flash"
            sport={ladder.sport}
            title="No challenges yet"
            message="Challenges start from the ranking. They appear here with their results."
          />
        )
      }
    />
  );
}
