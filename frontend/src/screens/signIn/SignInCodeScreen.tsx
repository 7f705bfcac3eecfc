import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { BareScreen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { CodeEntry } from '../../components/signIn/CodeEntry';
import { useSignInWithCode } from '../../hooks/auth';
import type { SignInScreenProps } from '../../navigation/routes';

export function SignInCodeScreen({ route }: SignInScreenProps<'SignInCode'>): ReactElement {
  const { email, isPasswordReset } = route.params;
  const signIn = useSignInWithCode(email, isPasswordReset);

  return (
    <BareScreen>
      <ScreenHeader title="" />
      <ScrollContent>
        <ScreenIntro
          icon="mail-unread-outline"
          title="Check your e-mail"
          message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        />
        <CodeEntry email={email} submitLabel="Sign in" submission={signIn} />
      </ScrollContent>
    </BareScreen>
  );
}
