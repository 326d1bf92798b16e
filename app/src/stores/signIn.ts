import type { Credentials, PasswordReset, Tokens } from '@running-club/core';
import { create } from 'zustand';

import { onSignInEnded } from '@/api';
import { accountApi } from '@/api/account';
import { credentials, type SignIn } from '@/api/credentials';
import { isRefusal } from '@/api/errors';
import { serverClock } from '@/api/serverClock';
import { reportCrash } from '@/device/crashReports';
import { pushGateway } from '@/device/push';

import { me } from './account';
import { forgetNotifications, skipEarlierNotices } from './notifications';
import { dismissQuestion } from './question';
import { raceLog } from './races';
import { eraseCachedAnswers, openRemotes } from './remote';
import { restoreServer } from './server';
import { forgetSessionFilter } from './sessionFilter';

interface SignInState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Set when the server, not the runner, ended the sign-in. */
  wasForcedOut?: boolean;
}

export const useSignIn = create<SignInState>(() => ({ status: 'starting' }));

async function openAccount(userId: string) {
  await Promise.all([
    openRemotes(userId),
    raceLog.open(userId),
    pushGateway.registerDevice(userId).catch(reportCrash),
  ]);
}

async function closeAccount({ forced }: { forced: boolean }) {
  const userId = credentials.current()?.userId;
  if (!userId) {
    return;
  }
  const ended = credentials.end();
  useSignIn.setState({ status: 'signedOut', wasForcedOut: forced });
  dismissQuestion();
  await Promise.all([
    ended,
    openRemotes(null),
    eraseCachedAnswers(userId),
    // Unsent edits outlast a forced sign-out, and wait for the same account.
    raceLog.close({ keepUnsent: forced }),
    forgetNotifications(),
  ]);
  // Last, since dismissing the filter's own dialog stores the filter again.
  await forgetSessionFilter();
}

/** The sign-in whose deletion the server may have accepted, though no reply said so. */
let maybeDeleted: SignIn | null = null;

onSignInEnded(() => {
  const forced = credentials.current() !== maybeDeleted;
  closeAccount({ forced }).catch(reportCrash);
});

async function restore() {
  await Promise.all([
    restoreServer(),
    serverClock.restore(),
    credentials.restore(),
  ]);
  const userId = credentials.current()?.userId;
  if (userId) {
    await openAccount(userId);
  }
  // Killed between storing the tokens and the account, or the cache was cleared.
  if (userId && !me.peek()) {
    await closeAccount({ forced: true });
  }
  useSignIn.setState({ status: me.peek() ? 'signedIn' : 'signedOut' });
}

let restored: Promise<void> | undefined;

/** Opens the stored account without the network. Safe to call more than once. */
export function restoreSignIn() {
  return (restored ??= restore().catch(error => {
    restored = undefined;
    throw error;
  }));
}

async function begin(tokens: Tokens) {
  const owner = await accountApi.ownerOf(tokens.accessToken);
  await skipEarlierNotices();
  await openAccount(owner.id);
  me.put(undefined, owner);
  await credentials.begin(owner.id, tokens);
  useSignIn.setState({ status: 'signedIn', wasForcedOut: false });
}

export const signUp = (entered: Credentials) =>
  accountApi.signUp(entered).then(begin);

export const signIn = (entered: Credentials) =>
  accountApi.signIn(entered).then(begin);

export const resetPassword = (entered: PasswordReset) =>
  accountApi.resetPassword(entered).then(begin);

export async function signOut() {
  const refreshToken = credentials.current()?.tokens.refreshToken;
  await closeAccount({ forced: false });
  if (refreshToken) {
    // Without a signal the phone still forgets the token, which then expires.
    await accountApi.signOut(refreshToken).catch(() => {});
  }
}

export async function requestDeletion() {
  maybeDeleted = credentials.current();
  await accountApi.requestDeletion().catch(error => {
    if (isRefusal(error)) {
      maybeDeleted = null;
    }
    throw error;
  });
  await closeAccount({ forced: false });
}
