import { newPasswordSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSetPassword } from '../../hooks/auth';
import { Button } from '../Button';
import { PasswordField } from './PasswordField';

const formSchema = z.object({ password: newPasswordSchema });

/** Sets the password of an account that has signed in within the last few minutes. */
export function NewPasswordForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const setPassword = useSetPassword(onSaved);
  const submitPassword = form.handleSubmit(({ password }) => setPassword.mutate(password));

  return (
    <>
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={() => submitPassword()}
      />
      <Button label="Save password" isBusy={setPassword.isPending} onPress={submitPassword} />
    </>
  );
}
