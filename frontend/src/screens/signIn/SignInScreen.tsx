import { signInCodeRequestSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { WelcomeHero } from './WelcomeHero';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Column, Row } from '../../components/Layout';
import { RequestStatus } from '../../components/signIn/RequestStatus';
import { TextButton } from '../../components/TextButton';
import { useRequestSignInCode } from '../../hooks/auth';
import type { SignInScreenProps } from '../../navigation/routes';

/** Keeps both buttons visible below the focused field. */
const KEYBOARD_CLEARANCE = 170;

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const form = useForm({ resolver: zodResolver(signInCodeRequestSchema), defaultValues: { email: '' } });
  const codeRequest = useRequestSignInCode((email) =>
    navigation.navigate('SignInCode', { email, isPasswordReset: false }),
  );
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <WelcomeHero />
      <Column style={{ padding: 24, paddingBottom: insets.bottom + 20 }}>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={() => submitEmail()}
        />
        <RequestStatus request={codeRequest} onRetry={submitEmail} />
        <Button label="E-mail me a code" isBusy={codeRequest.isPending} onPress={submitEmail} />
        <Button
          label="Use a password"
          variant="secondary"
          onPress={() => navigation.navigate('SignInPassword', { email: form.getValues('email') })}
        />
        <AppText variant="caption" color="textMuted" align="center" style={{ marginVertical: 8 }}>
          New here? Either way creates your account.
        </AppText>
        <Row gap={4} justify="center" canWrap>
          <AppText variant="caption" color="textMuted">
            By continuing you accept the
          </AppText>
          <TextButton label="Terms" onPress={() => navigation.navigate('Legal', { document: 'terms' })} />
          <AppText variant="caption" color="textMuted">
            and
          </AppText>
          <TextButton
            label="Privacy notice"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </Row>
      </Column>
    </KeyboardAwareScrollView>
  );
}
