import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { useShowSheet } from '../sheets/SheetHost';
import { Touchable } from '../Touchable';

/** Extends the icon to a 44-point target. */
const HIT_SLOP = 12;

/** The button in the corner of a post or comment that opens `sheet`. */
export function MenuButton({ label, sheet }: { label: string; sheet: ReactElement }): ReactElement {
  const showSheet = useShowSheet();

  return (
    <Touchable aria-label={label} hitSlop={HIT_SLOP} onPress={() => showSheet(sheet)}>
      <Icon name="ellipsis-horizontal" color="textMuted" />
    </Touchable>
  );
}
