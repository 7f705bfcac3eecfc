import type { SessionLevelRange } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetHost';
import { LevelRangeSteppers } from '../LevelRangeSteppers';

interface LevelFilterSheetProps {
  initialRange: SessionLevelRange;
  onSubmit: (range: SessionLevelRange) => void;
}

export function LevelFilterSheet({ initialRange, onSubmit }: LevelFilterSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [range, setRange] = useState(initialRange);

  function submitRange(): void {
    closeSheet();
    onSubmit(range);
  }

  return (
    <Sheet title="Level range">
      <AppText color="textMuted">Shows sessions that are open to any level in this range.</AppText>
      <LevelRangeSteppers range={range} onChange={setRange} />
      <Button label="Show sessions" onPress={submitRange} />
    </Sheet>
  );
}
