import type { AttemptLimits } from './auth/attemptLimits';
import type { CallerLoader } from './auth/caller';
import type { Tokens } from './auth/tokens';
import type { Clock } from './clock';
import type { Db } from './db/schema';
import type { Transact } from './db/transact';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Services {
  /** For single statements. Inside `transact` it would hang on SQLite. */
  db: Db;
  transact: Transact;
  clock: Clock;
  settings: Settings;
  tokens: Tokens;
  qrKey: string;
  loadCaller: CallerLoader;
  limits: AttemptLimits;
}
