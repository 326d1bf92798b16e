import { create } from 'zustand';

import { reportCrash } from '@/device/crashReports';
import { storage } from '@/device/storage';

const KEY = 'sessionFilter.v1';

/** `all`, `mine`, or a site's id. */
export const useSessionFilter = create(() => ({ filter: 'all' }));

export async function restoreSessionFilter() {
  useSessionFilter.setState({ filter: (await storage.get(KEY)) ?? 'all' });
}

export async function forgetSessionFilter() {
  useSessionFilter.setState({ filter: 'all' });
  await storage.remove([KEY]);
}

export function setSessionFilter(filter: string) {
  useSessionFilter.setState({ filter });
  storage.set(KEY, filter).catch(reportCrash);
}
