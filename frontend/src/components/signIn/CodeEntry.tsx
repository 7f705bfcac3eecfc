import {
  normalizeSignInCode,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_DELAY_MS,
} from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRequestSignInCode } from '../../hooks/auth';
import { useNow } from '../../hooks/useNow';
import type { Mutation } from '../../hooks/useOnlineMutation';
import { FONTS } from '../../theme/typography';
import { showToast } from '../../utils/feedback';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { RequestStatus } from './RequestStatus';

interface CodeEntryProps {
  /** The address that a code has just been sent to. */
  email: string;
  submitLabel: string;
  submission: Mutation<string>;
}

/** Takes an e-mailed code, submits it on the last digit, and offers a new one after a minute. */
export function CodeEntry({ email, submitLabel, submission }: CodeEntryProps): ReactElement {
  const now = useNow(SECOND_MS);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);
  const codeRequest = useRequestSignInCode(() => {
    setSentAt(Date.now());
    setCode('');
    submission.reset();
    showToast('success', 'New code sent');
  });

  function changeCode(text: string): void {
    const newCode = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(newCode);
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH) submission.mutate(newCode);
  }

  const secondsUntilResend = Math.ceil((sentAt + SIGN_IN_CODE_RESEND_DELAY_MS - now) / SECOND_MS);
  return (
    <>
      <TextField
        autoFocus
        label="Six-digit code"
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectTextOnFocus
        style={styles.input}
      />
      <RequestStatus request={submission} onRetry={() => submission.mutate(code)} />
      <RequestStatus request={codeRequest} onRetry={() => codeRequest.mutate(email)} />
      <Button
        label={submitLabel}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={submission.isPending}
        onPress={() => submission.mutate(code)}
      />
      <Button
        label={secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : 'Send a new code'}
        variant="secondary"
        isDisabled={secondsUntilResend > 0}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.figure, fontSize: 40, letterSpacing: 14, textAlign: 'center' },
});
