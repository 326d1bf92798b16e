import { countOf } from '@running-club/core';

import { confirmLoss } from '@/stores/question';
import { raceLog } from '@/stores/races';
import { requestDeletion, signOut } from '@/stores/signIn';
import { tell } from '@/utils/toast';

import { useAction } from './useAction';

async function askThenSignOut() {
  const { unsentCount } = raceLog.store.getState();
  const agreed =
    unsentCount === 0 ||
    (await confirmLoss({
      title: `Sign out and lose ${countOf(unsentCount, 'unsent change')}?`,
      message: "Some of your race log hasn't reached the server yet.",
      action: 'Sign out anyway',
      dismiss: 'Stay signed in',
    }));
  if (agreed) {
    await signOut();
  }
}

async function askThenDelete() {
  const agreed = await confirmLoss({
    title: 'Delete your account and data?',
    message:
      "Your profile is hidden and your seats are freed at once. Your races, name and e-mail are erased within a day. This can't be undone.",
    action: 'Delete my data',
  });
  if (agreed) {
    await requestDeletion();
    tell('Your account is closed. Your data will be erased within a day.');
  }
}

/** Props for the two ways out of an account, each with its question. */
export function useLeaving() {
  const leave = useAction(askThenSignOut);
  const erase = useAction(askThenDelete);
  return {
    signOut: { onPress: () => leave.run(), busy: leave.busy },
    requestDeletion: { onPress: () => erase.run(), busy: erase.busy },
  };
}
