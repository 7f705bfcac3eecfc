import { type PropsWithChildren, type ReactElement, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { createRequiredContext } from '../../context/createRequiredContext';

const SHEET_EXIT_ANIMATION = FadeOut.duration(150);

const [ShowSheetContext, useShowSheet] =
  createRequiredContext<(sheet: ReactElement) => void>('ShowSheetContext');
const [CloseSheetContext, useCloseSheet] = createRequiredContext<() => void>('CloseSheetContext');

/**
 * `useShowSheet()(<SomeSheet />)` opens a sheet over the current screen, or over another sheet. The
 * element keeps the props it was opened with, so a sheet holds its own state and runs its own queries.
 * Inside a sheet, `useCloseSheet()` returns the function that closes it.
 */
export { useCloseSheet, useShowSheet };

export function useIsInSheet(): boolean {
  return useContext(CloseSheetContext) !== null;
}

export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheets, setSheets] = useState<{ id: number; element: ReactElement }[]>([]);
  const nextId = useRef(0);

  const showSheet = useCallback((element: ReactElement) => {
    const id = nextId.current++;
    Keyboard.dismiss();
    setSheets((openSheets) => [...openSheets, { id, element }]);
  }, []);

  function closeSheet(id: number): void {
    setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
  }

  return (
    <ShowSheetContext value={showSheet}>
      {/* Without `collapsable={false}`, toggling `aria-hidden` reparents the screen's native views. */}
      <View collapsable={false} aria-hidden={sheets.length > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <Animated.View
          key={id}
          aria-hidden={index < sheets.length - 1}
          exiting={SHEET_EXIT_ANIMATION}
          style={StyleSheet.absoluteFill}
        >
          <CloseSheetContext value={() => closeSheet(id)}>{element}</CloseSheetContext>
        </Animated.View>
      ))}
    </ShowSheetContext>
  );
}
