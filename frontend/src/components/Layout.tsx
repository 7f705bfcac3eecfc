import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/layout';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = SPACING.gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, isFlexible && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...layoutProps
}: LayoutProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}
