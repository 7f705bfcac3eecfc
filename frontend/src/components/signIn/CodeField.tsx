import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FONTS } from '../../theme/typography';
import { TextField } from '../TextField';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
  /** Called as soon as the last digit is typed or pasted. */
  onComplete: (code: string) => void;
}

export function CodeField({ code, error, onChange, onComplete }: CodeFieldProps): ReactElement {
  function changeCode(text: string): void {
    const newCode = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (newCode === code) return;

    onChange(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) onComplete(newCode);
  }

  return (
    <TextField
      autoFocus
      label="Six-digit code"
      value={code}
      error={error}
      onChangeText={changeCode}
      inputMode="numeric"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      selectTextOnFocus
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.figure, fontSize: 40, letterSpacing: 14, textAlign: 'center' },
});
