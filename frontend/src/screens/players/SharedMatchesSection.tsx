import { type ReactElement, useState } from 'react';

import { ActivityRow } from '../../components/activities/ActivityRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { useActivityHistory } from '../../hooks/activities';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

/** The viewer's matches against or alongside `userId`, newest first. */
export function SharedMatchesSection({ userId }: { userId: string }): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { data: history = [] } = useActivityHistory();
  const matches = history.filter(
    ({ match }) => match?.opponentIds.includes(userId) || match?.partnerId === userId,
  );
  if (matches.length === 0) return null;

  return (
    <Section label="Matches together">
      <ListCard>
        {matches.slice(0, rowCount).map((summary) => (
          <ActivityRow key={summary.id} summary={summary} />
        ))}
      </ListCard>
      {matches.length > rowCount && (
        <Button
          isSmall
          label="Show earlier matches"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
