import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Column } from '../Layout';
import { useContentStyle } from './useContentStyle';

/** Keeps the focused field and its error clear of the `Footer`, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface ScrollContentProps extends PropsWithChildren {
  hasFloatingButton?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollContent({ hasFloatingButton, ref, children }: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle(hasFloatingButton);

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Column style={contentStyle}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}
