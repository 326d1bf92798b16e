import {
  checkInSchema,
  personSchema,
  qrCodeSchema,
  registrationSchema,
  type CheckInRequest,
  type RegistrationStatus,
} from '@running-club/core';

import { get, post, put } from '.';

const registrationList = registrationSchema.array();
const personList = personSchema.array();

export const attendanceApi = {
  qrCode: () => get(qrCodeSchema, '/me/qr'),
  checkIn: (data: CheckInRequest) => post(checkInSchema, '/checkin', data),
  registrations: (sessionId: string) =>
    get(registrationList, `/sessions/${sessionId}/registrations`),
  mark: (sessionId: string, userId: string, status: RegistrationStatus) =>
    put(registrationSchema, `/sessions/${sessionId}/registrations/${userId}`, {
      status,
    }),
  walkInCandidates: (sessionId: string, name: string) =>
    get(personList, `/sessions/${sessionId}/walk-in-candidates`, { name }),
};
