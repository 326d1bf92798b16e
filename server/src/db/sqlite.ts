import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type DatabaseConnection,
  type SelectModifierNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import {
  listedValues,
  MAX_PREPARED_STATEMENTS,
  type ChannelListener,
  type Database,
} from './database';
import type { Tables } from './schema';

const UNAVAILABLE = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

class Driver extends SqliteDriver {
  /** A plain BEGIN fails with SQLITE_BUSY when another process writes first. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class Adapter extends SqliteAdapter {
  /** A migration that is cut short leaves nothing behind. */
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode) {
    const values = listedValues(node);
    if (!values) {
      return super.visitBinaryOperation(node);
    }
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(JSON.stringify(values));
    this.append('))');
  }

  /** Row locks are left out: BEGIN IMMEDIATE has locked every row already. */
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (!node.modifier?.startsWith('For')) {
      super.visitSelectModifier(node);
    }
  }
}

export function openSqlite(filename: string): Database {
  const file = new Sqlite(filename);
  file.pragma('journal_mode = WAL');
  // WAL's default syncs only at checkpoints, which loses commits to a power cut.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Sqlite.Statement<unknown[]>>({
    max: MAX_PREPARED_STATEMENTS,
    memoMethod: text => file.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new Driver({ database }),
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });

  const listeners: ChannelListener[] = [];
  return {
    db,
    dialect: 'sqlite',
    columnTypes: { key: 'text', serialKey: 'integer primary key' },
    channel: {
      async listen(listener) {
        listeners.push(listener);
      },
      async send(message) {
        listeners.forEach(listener => listener.onMessage(message));
      },
    },
    isUnavailable: error =>
      error instanceof Sqlite.SqliteError && UNAVAILABLE.test(error.code),
    close: () => db.destroy(),
  };
}
