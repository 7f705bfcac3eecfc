import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { NewPasswordForm } from '../../components/signIn/NewPasswordForm';
import type { PasswordPromptReason } from '../../context/PasswordPromptContext';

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
  return (
    <BareScreen>
      <ScrollContent>
        <Column style={{ marginTop: 40 }}>
          <ScreenIntro icon="key-outline" title="Choose a new password" message={MESSAGES[reason]} />
          <NewPasswordForm onSaved={onDone} />
          <Button label="Not now" variant="secondary" onPress={onDone} />
        </Column>
      </ScrollContent>
    </BareScreen>
  );
}
