import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type BinaryOperationNode,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';

import {
  listedValues,
  MAX_PREPARED_STATEMENTS,
  type Database,
} from './database';
import { openChannel } from './postgresChannel';
import type { Tables } from './schema';

/** Connection, rollback, resource, shutdown and I/O classes, and a read-only standby. */
const UNAVAILABLE = /^(08|40|53|57|58|25006)/;

/** Longer statements are bulk inserts, whose text seldom repeats. */
const MAX_PREPARED_LENGTH = 2500;

class ConnectionError extends Error {
  constructor(cause: Error & { code?: string }) {
    super(`PostgreSQL is unreachable: ${cause.message || cause.code}`);
  }
}

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode) {
    const values = listedValues(node);
    if (!values) {
      return super.visitBinaryOperation(node);
    }
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(values);
    this.append(')');
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler() {
    return new Compiler();
  }
}

/** Names each statement, so that a connection parses and plans it once. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string) {
    const fits =
      names.size < MAX_PREPARED_STATEMENTS &&
      text.length <= MAX_PREPARED_LENGTH;
    if (fits && !names.has(text)) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  async function connect() {
    const client = await pool.connect().catch(error => {
      throw new ConnectionError(error);
    });
    const query = (text: string, values: unknown[]) =>
      client.query({ name: nameOf(text), text, values }).catch(error => {
        throw error instanceof pg.DatabaseError
          ? error
          : new ConnectionError(error);
      });
    // Kysely's type also covers cursors, which no query here uses.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }

  return { connect, end: () => pool.end() };
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
  };

  const pool = new pg.Pool({ ...config, idleTimeoutMillis: 300_000 });
  // A broken connection fails its query and leaves the pool. Unheard, its
  // error event would also end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  const db = new Kysely<Tables>({
    dialect: new Dialect({ pool: withPreparedStatements(pool) }),
  });
  const channel = openChannel(db, config);
  return {
    db,
    dialect: 'postgres',
    columnTypes: {
      key: 'text collate "C"',
      serialKey: 'bigint generated always as identity primary key',
    },
    channel,
    isUnavailable: error =>
      error instanceof ConnectionError ||
      (error instanceof pg.DatabaseError && UNAVAILABLE.test(error.code ?? '')),
    async close() {
      await channel.close();
      await db.destroy();
    },
  };
}
