import type { SignInCodeResult } from '@crosscourt/domain';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

import { callFunction } from './commands';
import type { FirebaseServices } from './firebaseServices';
import { awaitRequest } from './requests';

export interface Credentials {
  email: string;
  password: string;
}

export function subscribeToUserId(
  { auth }: FirebaseServices,
  listener: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (authUser) => listener(authUser?.uid ?? null));
}

export interface AccountEmail {
  address: string;
  isVerified: boolean;
}

export function subscribeToAccountEmail(
  { auth }: FirebaseServices,
  listener: (email: AccountEmail | null) => void,
): () => void {
  return onIdTokenChanged(auth, (authUser) =>
    listener(authUser?.email ? { address: authUser.email, isVerified: authUser.emailVerified } : null),
  );
}

export function requestSignInCode(firebase: FirebaseServices, email: string): Promise<void> {
  return callFunction(firebase, 'requestSignInCode', { email });
}

export function verifySignInCode(
  firebase: FirebaseServices,
  email: string,
  code: string,
): Promise<SignInCodeResult> {
  return callFunction(firebase, 'verifySignInCode', { email, code });
}

export async function signInWithToken({ auth }: FirebaseServices, customToken: string): Promise<void> {
  await awaitRequest(signInWithCustomToken(auth, customToken));
}

export async function signInWithPassword(
  { auth }: FirebaseServices,
  { email, password }: Credentials,
): Promise<void> {
  await awaitRequest(signInWithEmailAndPassword(auth, email, password));
}

export async function signUpWithPassword(
  { auth }: FirebaseServices,
  { email, password }: Credentials,
): Promise<void> {
  await awaitRequest(createUserWithEmailAndPassword(auth, email, password));
}

/** Firebase requires a sign-in within the last few minutes. */
export async function setPassword({ auth }: FirebaseServices, password: string): Promise<void> {
  if (!auth.currentUser) throw new Error('setPassword requires a signed-in user');
  await awaitRequest(updatePassword(auth.currentUser, password));
}

export function signOutUser({ auth }: FirebaseServices): Promise<void> {
  return signOut(auth);
}
