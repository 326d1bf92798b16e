import { sql, type Migration } from 'kysely';

import type { Database } from '../database';

// With the count and the version kept by the database, a new race takes one
// statement, and no write can leave a cached list looking current.
const touchLog = (gain: string) => `
  update users
  set "raceCount" = "raceCount" + ${gain}, "raceVersion" = "raceVersion" + 1
  where id = new."userId";
`;

const BODIES = {
  insert: touchLog('1 - new.deleted'),
  update: touchLog('old.deleted - new.deleted'),
};

function triggerOn(event: string, body: string, dialect: Database['dialect']) {
  const name = `races_after_${event}`;
  const head = `create trigger ${name} after ${event} on races for each row`;
  return dialect === 'sqlite'
    ? [`${head} begin ${body} end`]
    : [
        `create function ${name}() returns trigger language plpgsql
         as $$ begin ${body} return null; end $$`,
        `${head} execute function ${name}()`,
      ];
}

export const raceLogTriggers = (dialect: Database['dialect']): Migration => ({
  async up(db) {
    for (const statement of [
      'alter table users add column "raceVersion" bigint not null default 0',
      ...Object.entries(BODIES).flatMap(([event, body]) =>
        triggerOn(event, body, dialect),
      ),
    ]) {
      await sql.raw(statement).execute(db);
    }
  },
});
