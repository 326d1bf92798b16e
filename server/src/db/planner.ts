import { sql } from 'kysely';

/** A text column that no index can answer for, so that a planner takes the query's narrower one. */
export const unindexed = (column: string) =>
  sql<string>`${sql.ref(column)} || ''`;
