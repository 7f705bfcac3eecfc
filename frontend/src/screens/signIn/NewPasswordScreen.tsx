import { newPasswordSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Footer } from '../../components/screen/Footer';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { PasswordField } from '../../components/signIn/PasswordField';
import type { PasswordPromptReason } from '../../context/PasswordPromptContext';
import { useSetPassword } from '../../hooks/auth';

const formSchema = z.object({ password: newPasswordSchema });

const MESSAGES: Record<PasswordPromptReason, string> = {
  forgotten: 'You’re signed in. Set a new password, or keep using e-mailed codes.',
  replaced:
    'This address had a password but was never verified, so we removed that password and signed out other devices. Set a new one, or keep using e-mailed codes.',
};

export function NewPasswordScreen({
  reason,
  onDone,
}: {
  reason: PasswordPromptReason;
  onDone: () => void;
}): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const setPassword = useSetPassword(onDone);
  const submitPassword = form.handleSubmit(({ password }) => setPassword.mutate(password));

  return (
    <BareScreen>
      <ScrollContent>
        <Column style={{ marginTop: 40 }}>
          <ScreenIntro icon="key-outline" title="Choose a new password" message={MESSAGES[reason]} />
          <PasswordField
            isNew
            control={form.control}
            name="password"
            label="New password"
            onSubmitEditing={() => submitPassword()}
          />
        </Column>
      </ScrollContent>
      <Footer>
        <Row>
          <Button isFlexible label="Not now" variant="secondary" onPress={onDone} />
          <Button isFlexible label="Save password" isBusy={setPassword.isPending} onPress={submitPassword} />
        </Row>
      </Footer>
    </BareScreen>
  );
}
