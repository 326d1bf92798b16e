import {
  OperatorNode,
  PrimitiveValueListNode,
  type BinaryOperationNode,
} from 'kysely';

import type { Db } from './schema';

/** The column types that the two databases spell differently. */
export interface ColumnTypes {
  /** Text that sorts by code point, whatever the database's locale. */
  key: string;
  serialKey: string;
}

export interface ChannelListener {
  onMessage(message: string): void;
  /** The channel is back after a break in which messages may have been lost. */
  onGap(): void;
}

/** Carries short messages to every server on the database, this one included. */
export interface Channel {
  listen(listener: ChannelListener): Promise<void>;
  send(message: string): Promise<void>;
}

export interface Database {
  db: Db;
  dialect: 'sqlite' | 'postgres';
  columnTypes: ColumnTypes;
  channel: Channel;
  /** Tells an outage or a full disk, which a retry may outlast, from a bug. */
  isUnavailable(error: unknown): boolean;
  close(): Promise<void>;
}

export const MAX_PREPARED_STATEMENTS = 400;

/**
 * The values of `x in (…)`. Each dialect binds them as one parameter, so that a
 * list of any length, or none, shares one prepared statement.
 */
export function listedValues({ operator, rightOperand }: BinaryOperationNode) {
  const isIn = OperatorNode.is(operator) && operator.operator === 'in';
  return isIn && PrimitiveValueListNode.is(rightOperand)
    ? rightOperand.values
    : undefined;
}
