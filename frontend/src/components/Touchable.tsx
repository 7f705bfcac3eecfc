import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, apart from the pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...pressableProps} />
  );
}
