import { HOUR_MS } from './days';
import { endOf, startOf, type Timed } from './seats';

export const QR_VALID_MS = 300_000;
export const QR_REFRESH_MS = 60_000;
const QR_EARLY_SLACK_MS = 30_000;

const QR_PAYLOAD = /^v1\.([0-9a-f-]{36})\.(\d{1,12})\.([\w-]{16,128})$/;

/** Splits `v1.<userId>.<unixSeconds>.<signature>`; only the server can check the signature. */
export function readQrPayload(payload: string) {
  const [, userId, seconds, signature] = QR_PAYLOAD.exec(payload) ?? [];
  return userId && seconds && signature
    ? { userId, issuedAt: Number(seconds) * 1000, signature }
    : null;
}

export function isQrFresh(issuedAt: number, now: number): boolean {
  return now >= issuedAt - QR_EARLY_SLACK_MS && now <= issuedAt + QR_VALID_MS;
}

export function isCheckInOpen(session: Timed, now: number): boolean {
  return now >= startOf(session) - HOUR_MS && now <= endOf(session) + HOUR_MS;
}

/** When a session becomes completed, and its no-shows absent. */
export const completionOf = (session: Timed) => endOf(session) + 2 * HOUR_MS;
