import {
  countOpenSlots,
  formatCount,
  formatOrdinal,
  isSessionUpcoming,
  type OpenSession,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { SessionPlayerRow } from './SessionPlayerRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { TagProps } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useNow';
import { OpenSlotIcon } from '../OpenSlotIcon';

const HOST_TAG: TagProps = { label: 'Host', tone: 'success' };

/** The players and the waitlist. Those on the roster also see who has been invited. */
export function RosterSections({ session }: { session: OpenSession }): ReactElement {
  const { sport, creatorId, players, waitlist, invitations } = session;
  const isViewerPlaying = players.includes(useUserId());
  const isUpcoming = isSessionUpcoming(session, useNow());
  const openSlotCount = countOpenSlots(session);

  return (
    <>
      {players.length > 0 && (
        <Section label="Who’s playing">
          <ListCard>
            {players.map((userId) => (
              <SessionPlayerRow
                key={userId}
                userId={userId}
                sport={sport}
                tag={userId === creatorId ? HOST_TAG : undefined}
              />
            ))}
            {isUpcoming && openSlotCount > 0 && (
              <ListRow leading={<OpenSlotIcon size={40} />} title={formatCount(openSlotCount, 'open spot')} />
            )}
          </ListCard>
        </Section>
      )}
      {isUpcoming && waitlist.length > 0 && (
        <Section label="Waitlist">
          <ListCard>
            {waitlist.map((userId, index) => (
              <SessionPlayerRow
                key={userId}
                userId={userId}
                sport={sport}
                tag={{ label: formatOrdinal(index + 1), tone: 'warning' }}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {isUpcoming && isViewerPlaying && invitations.length > 0 && (
        <Section label="Invited">
          <ListCard>
            {invitations.map(({ userId }) => (
              <SessionPlayerRow key={userId} userId={userId} sport={sport} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
