import { type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from './useBottomInset';

/** Shrinks a list and the `Composer` below it to fit above the keyboard. Must be a direct child of `Screen`. */
export function ChatLayout({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
