import type { Group } from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';

import { GroupHero } from './GroupHero';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Footer } from '../screen/Footer';
import { ScrollContent } from '../screen/ScrollContent';
import { Section } from '../Section';

/** What a non-member sees of a group. Children are the actions in the footer. */
export function GroupPreview({
  group,
  tagLabel,
  children,
}: PropsWithChildren<{ group: Group; tagLabel?: string }>): ReactElement {
  return (
    <>
      <ScrollContent>
        <GroupHero group={group} tagLabel={tagLabel} />
        <Section label="Members can">
          <ListCard>
            <ListRow icon="megaphone-outline" title="Follow the feed" subtitle="News, results and rankings" />
            <ListRow
              icon="podium-outline"
              tone="success"
              title="Climb the ladders"
              subtitle="Challenge your way up"
            />
            <ListRow
              icon="trophy-outline"
              tone="warning"
              title="Enter tournaments"
              subtitle="Knock-outs and round robins"
            />
            <ListRow
              icon="tennisball-outline"
              title="Play each other"
              subtitle="Log a match with any member"
            />
          </ListCard>
        </Section>
      </ScrollContent>
      <Footer>{children}</Footer>
    </>
  );
}
