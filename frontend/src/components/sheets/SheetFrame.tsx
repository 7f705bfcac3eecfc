import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../context/ThemeContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { useCloseSheet } from './SheetHost';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

/** The surface, backdrop and dismissal that `Sheet` and `ListSheet` share. */
export function SheetFrame(props: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  useHardwareBack(closeSheet);

  return (
    <BottomSheet
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      // Leaves horizontal drags to the sliders and chip rows inside the sheet.
      activeOffsetY={[-8, 8]}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.gap}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={closeSheet}
      {...props}
    />
  );
}

export function SheetTitle({ title }: { title: string }): ReactElement {
  const closeSheet = useCloseSheet();

  return (
    <Row>
      <AppText role="heading" variant="heading" isFlexible>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" onPress={closeSheet} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
}));
