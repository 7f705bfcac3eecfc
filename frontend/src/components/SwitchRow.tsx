import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from '../context/ThemeContext';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          // Unlike other components, Switch does not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
        />
      }
    />
  );
}
