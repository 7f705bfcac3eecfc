import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { useBottomInset } from './screen/useBottomInset';
import { RADII, SHADOWS, SPACING } from '../theme/layout';

/** A screen's main action. Give the content below it `hasFloatingButton`. */
export function FloatingButton({ icon = 'add', ...buttonProps }: ButtonProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.container, { marginBottom: bottomInset }]}>
      <Button icon={icon} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: 16,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
});
