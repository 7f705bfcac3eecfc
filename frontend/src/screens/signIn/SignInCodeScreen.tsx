import {
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_DELAY_MS,
} from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { RequestStatus } from './RequestStatus';
import { Button } from '../../components/Button';
import { Footer } from '../../components/screen/Footer';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { CodeField } from '../../components/signIn/CodeField';
import { useRequestSignInCode, useSignInWithCode } from '../../hooks/auth';
import { useNow } from '../../hooks/useNow';
import type { SignInScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/feedback';

export function SignInCodeScreen({ route }: SignInScreenProps<'SignInCode'>): ReactElement {
  const { email, isPasswordReset } = route.params;
  const now = useNow(SECOND_MS);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);

  const signIn = useSignInWithCode(email, isPasswordReset);
  const codeRequest = useRequestSignInCode(() => {
    setSentAt(Date.now());
    setCode('');
    signIn.reset();
    showToast('success', 'New code sent');
  });

  const secondsUntilResend = Math.ceil((sentAt + SIGN_IN_CODE_RESEND_DELAY_MS - now) / SECOND_MS);
  return (
    <BareScreen>
      <ScreenHeader title="" />
      <ScrollContent>
        <ScreenIntro
          icon="mail-unread-outline"
          title="Check your e-mail"
          message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        />
        <CodeField code={code} error={null} onChange={setCode} onComplete={signIn.mutate} />
        <RequestStatus request={signIn} onRetry={() => signIn.mutate(code)} />
        <RequestStatus request={codeRequest} onRetry={() => codeRequest.mutate(email)} />
        <Button
          label={secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : 'Send a new code'}
          variant="secondary"
          isDisabled={secondsUntilResend > 0}
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      </ScrollContent>
      <Footer>
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      </Footer>
    </BareScreen>
  );
}
