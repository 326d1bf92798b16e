#!/usr/bin/env node
import { signInSchema } from '@running-club/core';
import { fileURLToPath } from 'node:url';

import { issueResetCode } from './auth/resetCodes';
import { systemClock as clock } from './clock';
import { offerSetupCode } from './clubs/setupCode';
import { backUp, restore } from './db/backup';
import { openDatabase, openMemoryDatabase } from './db/open';
import { seedClub } from './demo/seed';
import { serve } from './serve';
import { readSettings } from './settings';

const HELP = `Usage: running-club [command]

Commands:
  (none)              Serve the API and the browser app
  demo                Serve a made-up club on throw-away data
  reset-code <email>  Print a one-time code that resets an account's password
  backup <file>       Copy the database to a new file, even while it is in use
  restore <file>      Fill an empty DATA_DIR or PostgreSQL database from a backup
  --help              Show this text

Settings, from the environment:
  PORT, HOST          Where to listen (3000, 127.0.0.1)
  TLS_CERT, TLS_KEY   PEM files, to serve HTTPS
  TRUST_PROXY         Addresses of the TLS proxy in front. A HOST beyond
                      loopback needs either this or the two above
  DATA_DIR            Where the SQLite file is kept (./data)
  DATABASE_URL        A postgres:// address, in place of SQLite
  SETUP_CODE          Whoever knows it can found a club. Unset: a one-time
                      code is printed while there is no club
  RATE_LIMITS         on (default), or off for load tests`;

/** The browser build is in dist/web, beside the bundle of this file. */
const webRoot = fileURLToPath(
  new URL(
    import.meta.url.endsWith('.ts') ? '../../dist/web' : 'web',
    import.meta.url,
  ),
);

async function serveClub() {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  const { app, url } = await serve({ database, clock, settings, webRoot });
  const setupCode = await offerSetupCode(app.services);
  console.log(`Running Club is at ${url}`);
  if (setupCode) {
    console.log(`Setup code: ${setupCode}`);
    console.log(
      'Open the app, create an account, and found your club with this code.',
    );
  }
}

async function serveDemo() {
  const settings = readSettings(process.env);
  const database = await openMemoryDatabase();
  const club = await seedClub(database.db, { now: clock.now() });
  const { url } = await serve({ database, clock, settings, webRoot });
  console.log(`Running Club demo is at ${url}`);
  console.log('The club and its people are made up, and nothing is kept.\n');
  for (const [role, email] of Object.entries(club.signIns)) {
    console.log(
      `  ${role.padEnd(8)} ${email.padEnd(20)} password: ${club.password}`,
    );
  }
  console.log(`\nJoin code: ${club.joinCode}`);
}

async function printResetCode(typedEmail: string) {
  const email = signInSchema.shape.email.safeParse(typedEmail).data;
  const database = await openDatabase(readSettings(process.env));
  const reset =
    email && (await issueResetCode(database.db, { email }, clock.now()));
  await database.close();
  if (!reset) {
    throw new Error(`No account has the address ${typedEmail}.`);
  }
  console.log(`Reset code: ${reset.code}`);
  console.log(`It works once, until ${reset.expiresAt}.`);
}

async function writeBackup(file: string) {
  await backUp(readSettings(process.env), file);
  console.log(`Backed up to ${file}. It holds personal data: keep it private.`);
}

async function restoreBackup(file: string) {
  await restore(readSettings(process.env), file);
  console.log(`Restored from ${file}.`);
}

const COMMANDS = new Map<string | undefined, (...args: string[]) => unknown>([
  [undefined, serveClub],
  ['demo', serveDemo],
  ['reset-code', printResetCode],
  ['backup', writeBackup],
  ['restore', restoreBackup],
  ['--help', () => console.log(HELP)],
  ['-h', () => console.log(HELP)],
]);

async function main([name, ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (command?.length !== args.length) {
    throw new Error(
      'Unknown command or wrong arguments. See running-club --help.',
    );
  }
  await command(...args);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const advice =
    error.code === 'EADDRINUSE' ? '. Stop the other program, or set PORT.' : '';
  console.error(`running-club: ${error.message}${advice}`);
  process.exit(1);
});
