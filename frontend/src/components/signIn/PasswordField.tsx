import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '../FormTextField';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { isNew: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      icon="lock-closed-outline"
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      trailing={
        <Touchable
          aria-label={isVisible ? 'Hide password' : 'Show password'}
          hitSlop={12}
          onPress={() => setIsVisible(!isVisible)}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textMuted" />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}
