import {
  calendarFeedSchema,
  cancellationSchema,
  seriesSchema,
  sessionSchema,
  signedUpSchema,
  type NewSeries,
  type NewSession,
  type Scope,
  type SessionChange,
} from '@running-club/core';

import { get, patch, post, remove } from '.';

export const sessionList = sessionSchema.array();

export const sessionsApi = {
  between: (from: number, to: number) =>
    get(sessionList, '/sessions', {
      from: new Date(from).toISOString(),
      to: new Date(to).toISOString(),
    }),
  one: (id: string) => get(sessionSchema, `/sessions/${id}`),
  past: () => get(sessionList, '/me/sessions'),

  signUp: (id: string) => post(signedUpSchema, `/sessions/${id}/register`),
  giveUpSeat: (id: string) => remove(sessionSchema, `/sessions/${id}/register`),
  joinLine: (id: string) => post(sessionSchema, `/sessions/${id}/waitlist`),
  leaveLine: (id: string) => remove(sessionSchema, `/sessions/${id}/waitlist`),

  create: (data: NewSession) => post(sessionSchema, '/sessions', data),
  createSeries: (data: NewSeries) => post(seriesSchema, '/series', data),
  change: (id: string, data: SessionChange) =>
    patch(sessionSchema, `/sessions/${id}`, data),
  previewCancellation: (id: string, scope: Scope) =>
    get(cancellationSchema, `/sessions/${id}/cancellation`, { scope }),
  cancel: (id: string, scope: Scope) =>
    post(sessionSchema, `/sessions/${id}/cancel`, { scope }),

  feed: () => get(calendarFeedSchema, '/me/calendar'),
  makeFeed: () => post(calendarFeedSchema, '/me/calendar'),
  revokeFeed: () => remove(calendarFeedSchema, '/me/calendar'),
};
