import { qrCodeSchema, type RegistrationStatus } from '@running-club/core';

import { attendanceApi } from '@/api/attendance';

import { createRemote } from './remote';

export const myQrCode = createRemote({
  load: attendanceApi.qrCode,
  cache: { name: 'qr', schema: qrCodeSchema },
});

export const registrations = createRemote({
  load: attendanceApi.registrations,
});

export const walkInCandidates = createRemote({
  load: ({ sessionId, name }: { sessionId: string; name: string }) =>
    attendanceApi.walkInCandidates(sessionId, name),
});

export async function mark(
  sessionId: string,
  userId: string,
  status: RegistrationStatus,
) {
  const marked = await attendanceApi.mark(sessionId, userId, status);
  registrations.change(sessionId, list => [
    ...list.filter(entry => entry.userId !== userId),
    marked,
  ]);
}

export const { checkIn } = attendanceApi;
