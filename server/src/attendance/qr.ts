import { isQrFresh, readQrPayload } from '@running-club/core';

import { isSameSecret, sign } from '../auth/secrets';

/** 132 bits of signature keep the code small enough to scan from a cracked screen. */
const SIGNATURE_LENGTH = 22;

export function issueQrPayload(
  key: string,
  userId: string,
  now: number,
): string {
  const signed = `v1.${userId}.${Math.floor(now / 1000)}`;
  return `${signed}.${sign(key, signed).slice(0, SIGNATURE_LENGTH)}`;
}

/** The runner whom a genuine, fresh code names. */
export function runnerOfQrPayload(
  key: string,
  payload: string,
  now: number,
): string | undefined {
  const code = readQrPayload(payload);
  const valid =
    code &&
    isQrFresh(code.issuedAt, now) &&
    isSameSecret(payload, issueQrPayload(key, code.userId, code.issuedAt));
  return valid ? code.userId : undefined;
}
