import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import {
  type Credentials,
  requestSignInCode,
  setPassword,
  signInWithPassword,
  signInWithToken,
  signOutUser,
  signUpWithPassword,
  verifySignInCode,
} from '../api/auth';
import { useSetPasswordPromptReason } from '../context/PasswordPromptContext';
import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../utils/errorMessages';
import { showErrorToast } from '../utils/feedback';

/** Requests a code for an address. A code that was sent moments ago still works, so that counts as sent. */
export function useRequestSignInCode(onSent: (email: string) => void): Mutation<string> {
  const { firebase } = useServices();

  async function requestCode(email: string): Promise<void> {
    try {
      await requestSignInCode(firebase, email);
    } catch (error) {
      if (getErrorCode(error) !== 'code_resend_too_soon') throw error;
    }
  }
  return useOnlineMutation(requestCode, { onSuccess: (_, email) => onSent(email), onError: null });
}

export function useSignInWithCode(email: string, isPasswordReset: boolean): Mutation<string> {
  const { firebase } = useServices();
  const setPasswordPromptReason = useSetPasswordPromptReason();

  async function signInWithCode(code: string): Promise<void> {
    const { customToken, isPasswordReplaced } = await verifySignInCode(firebase, email, code);

    if (isPasswordReset) setPasswordPromptReason('forgotten');
    else setPasswordPromptReason(isPasswordReplaced ? 'replaced' : null);
    await signInWithToken(firebase, customToken);
  }
  return useOnlineMutation(signInWithCode, { onError: null });
}

export function usePasswordSignIn(isNewAccount: boolean): Mutation<Credentials> {
  const { firebase } = useServices();
  const submitCredentials = isNewAccount ? signUpWithPassword : signInWithPassword;
  return useOnlineMutation((credentials) => submitCredentials(firebase, credentials), { onError: null });
}

export function useSetPassword(onSuccess: () => void): Mutation<string> {
  const { firebase } = useServices();
  return useOnlineMutation((password) => setPassword(firebase, password), {
    successMessage: 'Password saved',
    onSuccess,
  });
}

export function useSignOut(): () => void {
  const { firebase } = useServices();
  return () => void signOutUser(firebase).catch(showErrorToast);
}
