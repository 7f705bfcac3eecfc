import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { LevelRangeSteppers } from '../../components/openPlay/LevelRangeSteppers';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { SportSelect } from '../../components/SportSelect';
import type { PlayerFilter } from '../../hooks/playerSearch';

interface LevelRangeSheetProps {
  initialFilter: PlayerFilter;
  onSubmit: (filter: PlayerFilter) => void;
}

export function LevelRangeSheet({ initialFilter, onSubmit }: LevelRangeSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState(initialFilter);

  function submitFilter(): void {
    closeSheet();
    onSubmit(filter);
  }

  return (
    <Sheet title="Level range">
      <SportSelect value={filter.sport} onChange={(sport) => setFilter({ ...filter, sport })} />
      <LevelRangeSteppers range={filter} onChange={(range) => setFilter({ ...filter, ...range })} />
      <Button label="Show players" onPress={submitFilter} />
    </Sheet>
  );
}
