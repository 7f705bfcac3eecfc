import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { createThemedStyles } from '../context/ThemeContext';
import type { IconName } from '../theme/icons';
import { RADII } from '../theme/layout';
import { FONTS } from '../theme/typography';

/** `maxLength` is omitted because it would silently cut pasted text; validate and show `error` instead. */
export interface TextFieldProps extends Omit<ThemedTextInputProps, 'maxLength'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap={8}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
      )}
      <Row gap={10} style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <ThemedTextInput
          aria-label={label}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { marginTop: 6 },
  frame: {
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
