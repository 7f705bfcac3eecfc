import { formatCount, type Ladder, LADDER_BOUNDS } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';

export function RulesTab({ ladder }: { ladder: Ladder }): ReactElement {
  const { range, respondDays, playDays, lossPts, cooldownDays, hasStrictForfeits } = ladder;
  const winPoints = formatCount(ladder.winPts, 'point');

  return (
    <ScrollContent>
      <Section label="Climbing">
        <ListCard>
          <ListRow
            icon="flash-outline"
            title={`Challenge up to ${formatCount(range, 'place')} above`}
            subtitle="One open challenge at a time, sent or received."
          />
          <ListRow
            icon="trending-up"
            tone="success"
            title="Win and take their place"
            subtitle="They and everyone between move down one. If you lose, nobody moves."
          />
          <ListRow
            icon="star-outline"
            tone="warning"
            title={`${winPoints} for a win, ${lossPts} for a loss`}
            subtitle="Points reward playing. They never decide your place."
          />
        </ListCard>
      </Section>
      <Section label="Deadlines">
        <ListCard>
          <ListRow
            icon="time-outline"
            tone="warning"
            title={`Answer within ${formatCount(respondDays, 'day')}`}
            subtitle={
              hasStrictForfeits
                ? `Decline or stay silent, and the challenger takes your place and ${winPoints}.`
                : `Stay silent and the challenger gets ${winPoints}. Declining costs nothing.`
            }
          />
          <ListRow
            icon="calendar-outline"
            title={`Play within ${formatCount(playDays, 'day')} of accepting`}
            subtitle="Or the challenge expires with no change. An organiser can add time."
          />
          {cooldownDays > 0 && (
            <ListRow
              icon="repeat"
              tone="neutral"
              title={`Wait ${formatCount(cooldownDays, 'day')} for a rematch`}
              subtitle="Counted from a result or a forfeit between you."
            />
          )}
        </ListCard>
      </Section>
      <Section label="Good to know">
        <ListCard>
          {ladder.format === 'doubles' && (
            <ListRow
              icon="people-outline"
              title="Pairs are fixed"
              subtitle="Either partner acts for the pair. If one leaves, the pair does."
            />
          )}
          <ListRow
            icon="airplane-outline"
            title={`Away mode for up to ${LADDER_BOUNDS.awayDays.maximum} days`}
            subtitle="You stay on the ladder, and can’t challenge or be challenged."
          />
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title="Scores count once confirmed"
            subtitle="That happens by itself after 72 hours. An organiser settles disputes."
          />
          <ListRow
            icon="enter-outline"
            tone="neutral"
            title="Newcomers start last"
            subtitle="When someone leaves, everyone below moves up one."
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
