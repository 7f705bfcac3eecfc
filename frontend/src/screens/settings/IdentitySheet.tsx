import { currentPasswordSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { CodeEntry } from '../../components/signIn/CodeEntry';
import { PasswordField } from '../../components/signIn/PasswordField';
import { RequestStatus } from '../../components/signIn/RequestStatus';
import { useAccountEmail, useConfirmIdentityByCode, useConfirmIdentityByPassword } from '../../hooks/account';
import { useRequestSignInCode } from '../../hooks/auth';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

interface PasswordEntryProps {
  email: string;
  submitLabel: string;
  onConfirmed: () => void;
}

function PasswordEntry({ email, submitLabel, onConfirmed }: PasswordEntryProps): ReactElement {
  const form = useForm({ resolver: zodResolver(passwordFormSchema), defaultValues: { password: '' } });
  const confirmation = useConfirmIdentityByPassword(email, onConfirmed);
  const submitPassword = form.handleSubmit(({ password }) => confirmation.mutate(password));

  return (
    <>
      <PasswordField
        isNew={false}
        control={form.control}
        name="password"
        label="Current password"
        onSubmitEditing={() => submitPassword()}
      />
      <RequestStatus request={confirmation} onRetry={submitPassword} />
      <Button label={submitLabel} isBusy={confirmation.isPending} onPress={submitPassword} />
    </>
  );
}

interface IdentitySheetProps {
  title: string;
  submitLabel: string;
  /** Verifying the address takes a code; anything else also accepts the password. */
  isCodeRequired?: boolean;
  onConfirmed: () => void;
}

/** Renews the sign-in, by password or by an e-mailed code. */
export function IdentitySheet({
  title,
  submitLabel,
  isCodeRequired = false,
  onConfirmed,
}: IdentitySheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const email = useAccountEmail()?.address ?? '';
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useRequestSignInCode(() => setIsCodeSent(true));

  function finishConfirmation(): void {
    closeSheet();
    onConfirmed();
  }
  const codeSubmission = useConfirmIdentityByCode(finishConfirmation);

  if (isCodeSent) {
    return (
      <Sheet title={title}>
        <AppText color="textMuted">{`We sent a code to ${email}.`}</AppText>
        <CodeEntry email={email} submitLabel={submitLabel} submission={codeSubmission} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title}>
      <AppText color="textMuted">
        {isCodeRequired
          ? `We’ll send a code to ${email}. Your password stays the same.`
          : `Enter your password, or get a code at ${email}.`}
      </AppText>
      {!isCodeRequired && (
        <PasswordEntry email={email} submitLabel={submitLabel} onConfirmed={finishConfirmation} />
      )}
      <RequestStatus request={codeRequest} onRetry={() => codeRequest.mutate(email)} />
      <Button
        label="E-mail me a code"
        variant={isCodeRequired ? 'primary' : 'secondary'}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </Sheet>
  );
}
