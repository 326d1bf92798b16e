import {
  meSchema,
  tokensSchema,
  type Credentials,
  type JoinRequest,
  type PasswordChange,
  type PasswordReset,
  type Preferences,
  type ProfileChange,
} from '@running-club/core';
import { unknown } from 'zod';

import { get, patch, post, put, send } from '.';

const tokensFrom = (url: string, data: object) =>
  send(tokensSchema, { method: 'POST', url, data });

export const accountApi = {
  checkServer: (baseURL: string) =>
    send(unknown(), { baseURL, url: '/health' }),
  signUp: (data: Credentials) => tokensFrom('/auth/signup', data),
  signIn: (data: Credentials) => tokensFrom('/auth/login', data),
  resetPassword: (data: PasswordReset) => tokensFrom('/auth/reset', data),
  signOut: (refreshToken: string) =>
    send(unknown(), {
      method: 'POST',
      url: '/auth/logout',
      data: { refreshToken },
    }),
  ownerOf: (accessToken: string) => send(meSchema, { url: '/me' }, accessToken),
  me: () => get(meSchema, '/me'),
  join: (data: JoinRequest) => post(meSchema, '/me/join', data),
  changeProfile: (data: ProfileChange) => patch(meSchema, '/me', data),
  setPreferences: (data: Preferences) => put(meSchema, '/me/preferences', data),
  changePassword: (data: PasswordChange) =>
    post(unknown(), '/me/password', data),
  requestDeletion: () => post(unknown(), '/me/deletion'),
};
