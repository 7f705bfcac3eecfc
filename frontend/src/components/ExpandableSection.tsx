import { type ReactElement, useState } from 'react';

import { ListCard } from './ListCard';
import { Section } from './Section';
import { TextButton } from './TextButton';

const COLLAPSED_ROW_COUNT = 3;

/** Shows the first few `rows`, the rest on request, and nothing if there are none. */
export function ExpandableSection({
  label,
  rows,
}: {
  label: string;
  rows: ReactElement[];
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const toggleButton = (
    <TextButton
      label={isExpanded ? 'Show fewer' : `See all ${rows.length}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section label={label} action={rows.length > COLLAPSED_ROW_COUNT && toggleButton}>
      <ListCard>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</ListCard>
    </Section>
  );
}
