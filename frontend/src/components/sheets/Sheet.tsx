import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout';
import { Column } from '../Layout';
import { SheetFrame, SheetTitle } from './SheetFrame';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Set to false if the content handles vertical drags itself, as a picker wheel or a map does. */
  isContentDraggable?: boolean;
}

/** A bottom sheet as tall as its content. Open it with `useShowSheet`. */
export function Sheet({ title, isContentDraggable = true, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame enableContentPanningGesture={isContentDraggable}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column style={{ paddingHorizontal: SPACING.gutter, paddingBottom: insets.bottom + SPACING.gutter }}>
          <SheetTitle title={title} />
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
