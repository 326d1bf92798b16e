import * as z from 'zod';

import { parseStored, storage } from '../storage';

const LEDGER_KEY = 'notifications.v1';
/** Far more than an inbox holds, so that a forgotten id is never offered again. */
const REMEMBERED_IDS = 1000;

const ledgerSchema = z.object({
  account: z.string(),
  prefs: z.object({ reminders: z.boolean(), updates: z.boolean() }),
  /** When each trigger is due, by id. */
  triggers: z.record(z.string(), z.number()),
  /** Oldest first. */
  shown: z.array(z.string()),
});

/** What this device has promised to show one account, and has shown it. */
export type Ledger = z.infer<typeof ledgerSchema>;

export const newLedger = (account: string): Ledger => ({
  account,
  prefs: { reminders: true, updates: true },
  triggers: {},
  shown: [],
});

/** Null when nobody is signed in, or what was stored is unreadable. */
export async function loadLedger(): Promise<Ledger | null> {
  return parseStored(ledgerSchema, await storage.get(LEDGER_KEY)) ?? null;
}

export async function saveLedger(ledger: Ledger): Promise<void> {
  const shown = ledger.shown.slice(-REMEMBERED_IDS);
  await storage.set(LEDGER_KEY, JSON.stringify({ ...ledger, shown }));
}

export async function eraseLedger(): Promise<void> {
  await storage.remove([LEDGER_KEY]);
}
