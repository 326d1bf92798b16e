import { SERVER_URL } from '@env';

/** A release built without SERVER_URL asks the runner for their club's address. */
export const DEFAULT_SERVER_ADDRESS =
  SERVER_URL || (__DEV__ ? 'http://localhost:3000' : '');

export const CAN_CHOOSE_SERVER = true;
