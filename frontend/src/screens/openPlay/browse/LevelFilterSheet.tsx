import { isWholeLevelScale, type SessionLevelFilter, type SessionLevelRange } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LevelRangeSteppers } from '../../../components/openPlay/LevelRangeSteppers';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetHost';

interface LevelFilterSheetProps {
  initialRange: SessionLevelRange;
  onSubmit: (level: SessionLevelFilter) => void;
}

export function LevelFilterSheet({ initialRange, onSubmit }: LevelFilterSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [range, setRange] = useState(initialRange);

  function submitRange(): void {
    closeSheet();
    onSubmit(isWholeLevelScale(range) ? 'any' : range);
  }

  return (
    <Sheet title="Level range">
      <AppText color="textMuted">Shows sessions that are open to any level in this range.</AppText>
      <LevelRangeSteppers range={range} onChange={setRange} />
      <Button label="Show sessions" onPress={submitRange} />
    </Sheet>
  );
}
