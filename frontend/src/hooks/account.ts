import { useCallback, useEffect, useState } from 'react';

import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import { fetchDataExport } from '../api/account';
import {
  type AccountEmail,
  signInWithPassword,
  signInWithToken,
  signOutUser,
  subscribeToAccountEmail,
} from '../api/auth';
import { runCommand } from '../api/commands';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { deleteAccountStorage } from '../offline/deleteAccountStorage';
import { showErrorToast, showToast } from '../utils/feedback';

/** Returns null until Auth has restored the sign-in. */
export function useAccountEmail(): AccountEmail | null {
  const { firebase } = useServices();
  const [accountEmail, setAccountEmail] = useState<AccountEmail | null>(null);

  useEffect(() => subscribeToAccountEmail(firebase, setAccountEmail), [firebase]);
  return accountEmail;
}

/** Verifies the account's address with an e-mailed code, which also renews the sign-in. */
export function useConfirmIdentityByCode(onSuccess: () => void): Mutation<string> {
  const { firebase } = useServices();

  async function confirmCode(code: string): Promise<void> {
    const { customToken } = await runCommand(firebase, 'verifyEmail', { code });
    await signInWithToken(firebase, customToken);
  }
  return useOnlineMutation(confirmCode, { onSuccess, onError: null });
}

export function useConfirmIdentityByPassword(email: string, onSuccess: () => void): Mutation<string> {
  const { firebase } = useServices();
  return useOnlineMutation((password) => signInWithPassword(firebase, { email, password }), {
    onSuccess,
    onError: null,
  });
}

export function useExportData(): Mutation<void> {
  const { firebase, sharing } = useServices();
  return useOnlineMutation(async () =>
    sharing.shareJsonFile('crosscourt-export.json', await fetchDataExport(firebase)),
  );
}

/** Returns a function that signs a deleted account out and removes its data from the phone. */
export function useForgetDeletedAccount(): () => void {
  const { firebase } = useServices();
  const userId = useUserId();

  return useCallback(() => {
    signOutUser(firebase)
      .then(() => deleteAccountStorage(userId))
      .then(() => showToast('success', 'Your account has been deleted'), showErrorToast);
  }, [firebase, userId]);
}
