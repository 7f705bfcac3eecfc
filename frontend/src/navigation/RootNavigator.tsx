import { type ReactElement, useState } from 'react';

import { MainNavigator } from './MainNavigator';
import { ProfileGate } from './ProfileGate';
import { SignInNavigator } from './SignInNavigator';
import { usePendingLink } from './usePendingLink';
import { AccountProvider } from '../context/AccountContext';
import { PasswordPromptContext, type PasswordPromptReason } from '../context/PasswordPromptContext';
import { useSignedInUserId } from '../hooks/useSignedInUserId';
import { NewPasswordScreen } from '../screens/signIn/NewPasswordScreen';

export function RootNavigator(): ReactElement | null {
  const userId = useSignedInUserId();
  const pendingLink = usePendingLink();
  const [passwordPromptReason, setPasswordPromptReason] = useState<PasswordPromptReason | null>(null);

  if (userId === undefined) return null;
  if (userId === null) {
    return (
      <PasswordPromptContext value={setPasswordPromptReason}>
        <SignInNavigator />
      </PasswordPromptContext>
    );
  }
  if (passwordPromptReason)
    return <NewPasswordScreen reason={passwordPromptReason} onDone={() => setPasswordPromptReason(null)} />;

  return (
    <AccountProvider key={userId} userId={userId}>
      <ProfileGate>
        <MainNavigator pendingLink={pendingLink} />
      </ProfileGate>
    </AccountProvider>
  );
}
