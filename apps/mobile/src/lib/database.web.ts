import { openSqlite } from './sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_FOR_OTHER_TAB_MS = 2000;

let claim: Promise<void> | undefined;

/** One tab at a time can open the database file. The lock is held until the tab closes. */
const claimDatabase = () =>
  new Promise<void>((resolve, reject) => {
    const signal = AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS);
    navigator.locks
      .request('entries.db', { signal }, () => new Promise<never>(() => resolve()))
      .catch(() => {
        claim = undefined;
        reject(new Error('Pouch Tracker is open in another tab. Close that one, then try again.'));
      });
  });

export async function openDatabase() {
  await (claim ??= claimDatabase());
  return openSqlite();
}
