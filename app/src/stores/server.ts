import { create } from 'zustand';

import { http } from '@/api';
import { accountApi } from '@/api/account';
import { DEFAULT_SERVER_ADDRESS } from '@/device/serverAddress';
import { storage } from '@/device/storage';

const KEY = 'server.v1';

export const useServer = create(() => ({ address: '' }));

function pointAt(address: string) {
  http.defaults.baseURL = address;
  useServer.setState({ address });
}

export async function restoreServer() {
  pointAt((await storage.get(KEY)) ?? DEFAULT_SERVER_ADDRESS);
}

/** Offered only while signed out, so that no token can go to another server. */
export async function chooseServer(address: string) {
  await accountApi.checkServer(address);
  await storage.set(KEY, address);
  pointAt(address);
}

export { CAN_CHOOSE_SERVER } from '@/device/serverAddress';
