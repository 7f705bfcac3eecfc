import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const clearButton = (
    <Touchable aria-label="Clear search" hitSlop={12} onPress={() => onChangeText('')}>
      <Icon name="close-circle" color="textMuted" />
    </Touchable>
  );

  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
    />
  );
}
