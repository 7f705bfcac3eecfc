import type { PropsWithChildren, ReactElement } from 'react';

import { ListCard } from '../ListCard';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isChecked'
> {
  onPress: () => void;
}

/** Children go above the actions. */
interface ActionSheetProps extends PropsWithChildren {
  title: string;
  /** False entries are skipped, so that an action can be written as `condition && { … }`. */
  actions: (SheetAction | false)[];
}

/** A menu, or a single choice if the actions have `isChecked`. It closes before it runs an action. */
export function ActionSheet({ title, actions, children }: ActionSheetProps): ReactElement {
  const closeSheet = useCloseSheet();

  function runAction({ onPress }: SheetAction): void {
    closeSheet();
    onPress();
  }

  return (
    <Sheet title={title}>
      {children}
      {actions.some(Boolean) && (
        <ListCard>
          {actions.map(
            (action) =>
              action && <ListRow key={action.title} {...action} onPress={() => runAction(action)} />,
          )}
        </ListCard>
      )}
    </Sheet>
  );
}
