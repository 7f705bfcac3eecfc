import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Layout';
import { Footer } from '../../components/screen/Footer';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PasswordField } from '../../components/signIn/PasswordField';
import { RequestStatus } from '../../components/signIn/RequestStatus';
import { TextButton } from '../../components/TextButton';
import { usePasswordSignIn, useRequestSignInCode } from '../../hooks/auth';
import type { SignInScreenProps } from '../../navigation/routes';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
const signUpSchema = signInSchema.extend({ password: newPasswordSchema });

const ACCOUNT_OPTIONS = [
  { value: false, label: 'I have an account' },
  { value: true, label: 'I’m new here' },
];

export function SignInPasswordScreen({
  route,
  navigation,
}: SignInScreenProps<'SignInPassword'>): ReactElement {
  const [isNewAccount, setIsNewAccount] = useState(false);
  const form = useForm({
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const signIn = usePasswordSignIn(isNewAccount);
  const codeRequest = useRequestSignInCode((email) =>
    navigation.navigate('SignInCode', { email, isPasswordReset: true }),
  );
  const submitCredentials = form.handleSubmit((credentials) => signIn.mutate(credentials));

  function changeMode(isNew: boolean): void {
    setIsNewAccount(isNew);
    signIn.reset();
    form.clearErrors();
  }

  async function requestResetCode(): Promise<void> {
    if (await form.trigger('email')) codeRequest.mutate(emailSchema.parse(form.getValues('email')));
  }

  return (
    <BareScreen>
      <ScreenHeader title="" />
      <ScrollContent>
        <ScreenIntro
          title={isNewAccount ? 'Create your account' : 'Welcome back'}
          message={
            isNewAccount
              ? 'Choose a password, then tell us what you play.'
              : 'Sign in with your e-mail and password.'
          }
        />
        <SegmentedControl options={ACCOUNT_OPTIONS} value={isNewAccount} onChange={changeMode} />
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          isNew={isNewAccount}
          onSubmitEditing={() => submitCredentials()}
        />
        <RequestStatus request={signIn} onRetry={submitCredentials} />
        <RequestStatus request={codeRequest} onRetry={requestResetCode} />
        {!isNewAccount && (
          <Row style={{ marginTop: 6 }}>
            <TextButton
              label={codeRequest.isPending ? 'Sending you a code…' : 'Forgot password?'}
              isDisabled={codeRequest.isPending}
              onPress={requestResetCode}
            />
          </Row>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={isNewAccount ? 'Create account' : 'Sign in'}
          isBusy={signIn.isPending}
          onPress={submitCredentials}
        />
      </Footer>
    </BareScreen>
  );
}
