import { type Me, meSchema } from '@pouch/shared/me';
import type { Database } from './database';

export interface SyncPosition {
  cursor: string | null;
  epoch: string | null;
  lastSyncedAt: number | null;
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: number;
}

export interface AccountRecord extends SyncPosition {
  /** Short and never reused: every other table names the account by it. */
  key: number;
  me: Me;
}

/** The signed-in account is the one whose `me` is kept. */
export async function readOpenAccount({ query }: Database): Promise<AccountRecord | undefined> {
  const [row] = await query<SyncPosition & { key: number; me: string }>(
    'select key, me, cursor, epoch, lastSyncedAt, clockOffset from accounts where me is not null',
    [],
  );
  return row && { ...row, me: meSchema.parse(JSON.parse(row.me)) };
}

export const saveMe = ({ query }: Database, me: Me) =>
  query(
    'insert into accounts (userId, me) values (?, ?) on conflict do update set me = excluded.me',
    [me.id, JSON.stringify(me)],
  );

export const savePosition = ({ query }: Database, key: number, position: SyncPosition) =>
  query(
    'update accounts set cursor = ?, epoch = ?, lastSyncedAt = ?, clockOffset = ? where key = ?',
    [position.cursor, position.epoch, position.lastSyncedAt, position.clockOffset, key],
  );

/** The token is gone, but the entries wait for the same account to sign in again. */
export const suspendAccounts = ({ query }: Database) => query('update accounts set me = null', []);

export const keepOnlyUnsynced = ({ inTurn }: Database, key: number) =>
  inTurn(async (query) => {
    // The cursor goes first: one that outlived its entries would never fetch them again.
    await query('update accounts set cursor = null, lastSyncedAt = null where key = ?', [key]);
    await query(`delete from entries where account = ? and syncState = 'synced'`, [key]);
    await query(
      'delete from accounts where key = ? and not exists (select 1 from entries where account = key)',
      [key],
    );
    await query('update accounts set me = null', []);
  });

export const wipeAccount = ({ query }: Database, key: number) =>
  query('delete from accounts where key = ?', [key]);
