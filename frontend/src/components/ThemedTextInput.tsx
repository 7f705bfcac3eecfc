import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useIsInSheet } from './sheets/SheetHost';

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare input in the theme's colours. Inside a sheet it also lifts the sheet above the keyboard. */
export function ThemedTextInput(props: ThemedTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = (useIsInSheet() ? BottomSheetTextInput : TextInput) as ComponentType<ThemedTextInputProps>;

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
