import { readQrPayload, type CheckIn } from '@running-club/core';
import { useRef, useState } from 'react';

import { messageOf } from '@/api/errors';
import { buzz } from '@/device/haptics';
import { checkIn } from '@/stores/attendance';

/** A code counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 3000;

export interface Verdict {
  kind: 'success' | 'warning' | 'error';
  text: string;
  detail?: string;
  /** The code to send again, to confirm a walk-in or retry a failed call. */
  next?: { label: string; payload: string; walkIn: boolean };
}

function verdictOn({ result, displayName }: CheckIn, payload: string): Verdict {
  switch (result) {
    case 'present':
      return { kind: 'success', text: `Present: ${displayName}` };
    case 'walk_in':
      return { kind: 'success', text: `Walk-in: ${displayName}` };
    case 'already_checked_in':
      return {
        kind: 'warning',
        text: 'Already checked in',
        detail: displayName,
      };
    case 'not_registered':
      return {
        kind: 'warning',
        text: 'Not registered – add as walk-in?',
        detail: displayName,
        next: { label: 'Add walk-in', payload, walkIn: true },
      };
    case 'outside_window':
      return {
        kind: 'error',
        text: 'Check-in is closed',
        detail:
          'It runs from an hour before the start to an hour after the end.',
      };
    case 'invalid_code':
      return { kind: 'error', text: 'Invalid/expired code' };
  }
}

/** Turns the camera's stream of reads into one check-in per code. */
export function useScanning(sessionId: string) {
  const [verdict, setVerdict] = useState<Verdict>();
  const [busy, setBusy] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  const latest = useRef(0);

  async function send(payload: string, walkIn = false) {
    const turn = ++latest.current;
    setBusy(true);
    setVerdict(undefined);
    // Other QR codes, such as a Wi-Fi password, never leave the phone.
    const answer: Promise<CheckIn> = readQrPayload(payload)
      ? checkIn({ sessionId, payload, walkIn })
      : Promise.resolve({ result: 'invalid_code' });
    const outcome = await answer.then(
      reply => verdictOn(reply, payload),
      (error): Verdict => ({
        kind: 'error',
        text: 'Not checked in',
        detail: messageOf(error),
        next: { label: 'Retry', payload, walkIn },
      }),
    );
    buzz(outcome.kind);
    // A slow success mustn't cover the next runner's result; a failure must be seen.
    if (turn === latest.current || outcome.kind !== 'success') {
      setVerdict(outcome);
      setBusy(false);
    }
  }

  function onCode(payload: string) {
    const now = Date.now();
    const held = now - (lastSeen.current.get(payload) ?? 0) < OUT_OF_VIEW_MS;
    lastSeen.current.set(payload, now);
    if (!held) {
      void send(payload);
    }
  }

  return { verdict, busy, onCode, send };
}
