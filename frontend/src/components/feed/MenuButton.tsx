import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { ActionSheet, type SheetAction } from '../sheets/ActionSheet';
import { useShowSheet } from '../sheets/SheetHost';
import { Touchable } from '../Touchable';

/** Extends the icon to a 44-point target. */
const HIT_SLOP = 12;

/** A quiet button in the corner of a post or comment, which opens a menu named `title`. */
export function MenuButton({
  title,
  actions,
}: {
  title: string;
  actions: (SheetAction | false)[];
}): ReactElement {
  const showSheet = useShowSheet();

  return (
    <Touchable
      aria-label={title}
      hitSlop={HIT_SLOP}
      onPress={() => showSheet(<ActionSheet title={title} actions={actions} />)}
    >
      <Icon name="ellipsis-horizontal" color="textMuted" />
    </Touchable>
  );
}
