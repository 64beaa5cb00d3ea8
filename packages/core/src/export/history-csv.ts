import { clockTime, zoneOf } from '@pouch/shared/days';
import type { Entry } from '@pouch/shared/entries/schemas';
import type { Product } from '@pouch/shared/products/schemas';
import Papa from 'papaparse';
import type { Account } from '../account';

/** Without it, Excel reads the file in a legacy encoding and garbles names such as Rapé. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** A spreadsheet would run such a cell. Papa's own pattern misses leading spaces and line breaks. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Every frozen decimal is kept, so that a column's sum agrees with the app. */
const withoutSpareZeros = (amount: string) => amount.replace(/0{1,4}$/, '');

type Cell = (entry: Entry, product?: Product) => string | number | null | undefined;

const COLUMNS: Record<string, Cell> = {
  date: (entry) => entry.day,
  time: (entry) => clockTime(Date.parse(entry.loggedAt), zoneOf(entry)),
  timezone: (entry) => entry.timezone,
  brand: (_, product) => product?.brand,
  product: (_, product) => product?.name,
  flavour: (_, product) => product?.flavour,
  strength_mg: (entry) => entry.strengthMg,
  cost: ({ unitCost }) => unitCost && withoutSpareZeros(unitCost),
  currency: ({ unitCost, currency }) => unitCost && currency,
  source: (entry) => entry.source,
  logged_at_utc: (entry) => entry.loggedAt,
  id: (entry) => entry.id,
};

const linesOf = (rows: unknown[][]) =>
  Papa.unparse(rows, { escapeFormulae: FORMULA, newline: LINE_END }) + LINE_END;

/** Every entry on the phone, oldest first, in the same format whatever the phone's language. */
export async function historyCsv({ me, history }: Pick<Account, 'me' | 'history'>) {
  const products = new Map(me.getState().products.map((product) => [product.id, product]));
  const cells = Object.values(COLUMNS);
  const rowOf = (entry: Entry) => {
    const product = products.get(entry.productId ?? '');
    return cells.map((cell) => cell(entry, product));
  };
  const pages = [BYTE_ORDER_MARK, linesOf([Object.keys(COLUMNS)])];
  await history.eachPage((entries) => pages.push(linesOf(entries.map(rowOf))));
  return pages.join('');
}
