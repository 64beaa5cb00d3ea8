import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { syncEpoch } from '../entries/tables';
import { OperatorError } from '../operator-error';
import { deletedTokens } from '../sessions/tables';
import { accountHash } from './close-account';
import { purgeDeletedAccounts } from './purge';
import { deletedAccounts } from './tables';

const LINE = /^(account [0-9a-f]{64}|token [\w-]{43})$/;

/** One line for each deleted account and token. Sorted, so that order ties none to another. */
export async function writeDeletionList({ db }: Context): Promise<string> {
  const accounts = await db.select().from(deletedAccounts);
  const tokens = await db.select().from(deletedTokens);
  return [
    ...accounts.map((row) => `account ${row.accountHash}\n`),
    ...tokens.map((row) => `token ${row.tokenHash}\n`),
  ]
    .sort()
    .join('');
}

function parseDeletionList(list: string) {
  const lines = list.split('\n').map((line) => line.trim());
  const bad = lines.findIndex((line) => line !== '' && !LINE.test(line));
  if (bad >= 0) {
    throw new OperatorError(
      `Line ${bad + 1} is not from "pouch-tracker deletions". Nothing was changed.`,
    );
  }
  /** The hashes of one kind, as a query that gives a row for each. */
  return (kind: 'account' | 'token') => {
    const hashes = lines.filter((line) => line.startsWith(kind)).map((line) => line.split(' ')[1]);
    return sql`select json_array_elements_text(${JSON.stringify(hashes)}::text::json)`;
  };
}

/**
 * Readies a database that was restored from a backup: a new epoch makes phones send everything
 * again, and the listed accounts are deleted again. Gives the number of accounts purged.
 */
export async function settleRestoredDatabase(context: Context, list: string): Promise<number> {
  const listed = parseDeletionList(list);
  await context.db.transaction(async (tx) => {
    await tx.update(syncEpoch).set({ epoch: sql`gen_random_uuid()` });
    await tx.execute(
      sql`insert into ${deletedAccounts} ${listed('account')} on conflict do nothing`,
    );
    await tx.execute(sql`insert into ${deletedTokens} ${listed('token')} on conflict do nothing`);
    await tx
      .update(users)
      .set({ deletedRequestedAt: new Date(context.now()) })
      .where(sql`${accountHash} in (select account_hash from ${deletedAccounts})`);
  });
  return purgeDeletedAccounts(context);
}
