import { closedReason, holdsSeat, type Session } from '@running-club/core';

import { ApiError, isRefusal } from '@/api/errors';
import { useOnline } from '@/stores/connection';
import { askToNotify } from '@/stores/notifications';
import { confirmLoss } from '@/stores/question';
import { giveUpSeat, joinLine, leaveLine, takeSeat } from '@/stores/seats';
import { refreshSchedule } from '@/stores/sessions';
import { tell } from '@/utils/toast';

import { useFlippingAction } from './useAction';

const FULL = 409;

async function signUp({ id }: Session) {
  try {
    const [clash] = (await takeSeat(id)).overlaps;
    if (clash) {
      tell(`You're in, but it overlaps ${clash.title}.`);
    }
    void askToNotify();
  } catch (error) {
    if (!(error instanceof ApiError && error.status === FULL)) {
      throw error;
    }
    tell('Full. The last seat has just gone.');
  }
}

async function cancel({ id, waitingCount }: Session) {
  // With nobody waiting, one more tap undoes it, so there is nothing to ask.
  const agreed =
    waitingCount === 0 ||
    (await confirmLoss({
      title: 'Give up your seat?',
      message: 'Others are waiting for it, so you may not get it back.',
      action: 'Give up my seat',
      dismiss: 'Keep it',
    }));
  if (agreed) {
    await giveUpSeat(id);
  }
}

async function wait({ id }: Session) {
  await joinLine(id);
  void askToNotify();
}

interface Choice {
  label: string;
  primary?: boolean;
  /** Absent where the label only states a fact. */
  act?(session: Session): Promise<unknown>;
}

function mainChoice(session: Session, now: number): Choice {
  const closed = closedReason(session, now);
  if (closed) {
    return { label: closed === 'session_cancelled' ? 'Cancelled' : 'Started' };
  }
  if (session.myStatus === 'registered') {
    return { label: 'Cancel', act: cancel };
  }
  if (holdsSeat(session.myStatus)) {
    return { label: 'Present' };
  }
  return session.seatsLeft > 0
    ? { label: 'Sign up', primary: true, act: signUp }
    : { label: 'Full' };
}

function lineChoice(session: Session, now: number): Choice | undefined {
  if (closedReason(session, now) || holdsSeat(session.myStatus)) {
    return undefined;
  }
  if (session.myStatus === 'waiting') {
    return { label: 'Leave waiting list', act: ({ id }) => leaveLine(id) };
  }
  return session.seatsLeft > 0
    ? undefined
    : { label: 'Join waiting list', act: wait };
}

async function carryOut({ act }: Choice, session: Session) {
  try {
    await act?.(session);
  } catch (error) {
    // Only the answer may have been lost, so ask what stands now.
    if (!isRefusal(error)) {
      refreshSchedule();
    }
    throw error;
  }
}

/** Props for a session's main button, and for its waiting-list one where that applies. */
export function useSeat(session: Session, now: number) {
  const online = useOnline();
  const seat = useFlippingAction(carryOut);
  const line = useFlippingAction(carryOut);

  const propsOf = (choice: Choice, action: typeof seat) => ({
    label: choice.label,
    'aria-label': `${choice.label}: ${session.title}`,
    look: choice.primary ? ('primary' as const) : ('outline' as const),
    disabled: !online || !choice.act,
    busy: action.busy,
    onPress: () => action.run(choice, session),
  });
  const second = lineChoice(session, now);
  return {
    seatButton: propsOf(mainChoice(session, now), seat),
    lineButton: second && propsOf(second, line),
  };
}
