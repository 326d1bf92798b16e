import { countOf, type Scope, type Session } from '@running-club/core';

import { ask, confirmLoss } from '@/stores/question';
import { previewCancellation } from '@/stores/sessions';

import { whenOf } from './sessionWords';

/** Which of a series' sessions are meant. Undefined when the manager backs out. */
export async function askScope(session: Session, verb: 'Change' | 'Cancel') {
  if (!session.seriesId) {
    return 'this';
  }
  return ask<Scope>({
    title: `${verb} which sessions?`,
    message: `${session.title} is part of a weekly series.`,
    answers: [
      { label: 'This session', value: 'this' },
      { label: 'This and following', value: 'following' },
    ],
    dismiss: 'Go back',
  });
}

/** Says how many runners will be told before anything is cancelled. */
export async function confirmCancellation(session: Session, scope: Scope) {
  const { sessions, runners } = await previewCancellation(session.id, scope);
  const told = runners
    ? `${countOf(runners, 'runner')} will be told.`
    : 'Nobody has signed up.';
  return confirmLoss({
    title:
      sessions > 1
        ? `Cancel ${sessions} sessions, from ${whenOf(session)}?`
        : `Cancel ${whenOf(session)}?`,
    message: `${told} A cancelled date can't be brought back.`,
    action: `Cancel ${sessions > 1 ? 'sessions' : 'session'}`,
    dismiss: 'Go back',
  });
}
