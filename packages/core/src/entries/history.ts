import type { Day, DayRange } from '@pouch/shared/days';
import type { LimitSpan } from '@pouch/shared/goals/limit';
import type { Misses } from '@pouch/shared/goals/progress';
import { fromMicros, type Money } from '@pouch/shared/money';
import type { Database } from '../storage/database';
import { type LocalEntry, SELECT_ENTRIES } from './local-entry';

const EXPORT_PAGE_ENTRIES = 2000;

export interface DayTotal {
  day: Day;
  count: number;
  nicotineMg: number;
  withoutStrength: number;
}

/** Pouches paid for in one currency, or with `spend` null, those with no price. */
export interface SpendTotal {
  count: number;
  spend: Money | null;
}

export interface ProductTotal extends SpendTotal {
  productId: string | null;
  lastUsedOn: Day;
}

/** Millionths arrive as text, because a sum can outgrow a float's whole numbers. */
type SpendRow<Total> = Omit<Total, 'spend'> & { currency: string; micros: string };

const withSpend = <Row extends SpendRow<SpendTotal>>({ currency, micros, ...rest }: Row) => ({
  ...rest,
  spend: currency ? { currency, amount: fromMicros(BigInt(micros)) } : null,
});

const IN_RANGE = 'account = ? and day between ? and ?';
const LIVE = 'deletedAt is null';

/** Reads of an account's entries, without tombstones. Totals leave out days with no entries. */
export function createHistory({ query }: Database, account: number) {
  const inRange = <Row>(sql: string, { from, to }: DayRange) =>
    query<Row>(sql, [account, from, to]);

  return {
    dayTotals: (range: DayRange) =>
      inRange<DayTotal>(
        `select day, count, nicotine / 100.0 as nicotineMg, withoutStrength
        from dayTotals where ${IN_RANGE} order by day`,
        range,
      ),

    /** How many days are over the limit of the span that they fall in, and the last of them. */
    async daysOver(spans: readonly LimitSpan[]): Promise<Misses> {
      const [over] = await query<Misses>(
        `select count(*) as count, max(day) as last
        from (select value ->> 'from' as opens, value ->> 'to' as closes, value ->> 'limit' as most
          from json_each(?)) cross join dayTotals
        where account = ? and day between opens and closes and dayTotals.count > most`,
        [JSON.stringify(spans), account],
      );
      return over ?? { count: 0, last: null };
    },

    async hourCounts(range: DayRange) {
      const rows = await inRange<{ day: Day; hours: string }>(
        `select day, hours from dayTotals where ${IN_RANGE} order by day`,
        range,
      );
      return rows.map(({ day, hours }) => ({ day, hours: JSON.parse(hours) as number[] }));
    },

    /** A row for each currency and each run of days that share `keyLength` characters. */
    async spendByPeriod(
      range: DayRange,
      keyLength: number,
    ): Promise<(SpendTotal & { day: Day })[]> {
      const rows = await inRange<SpendRow<SpendTotal & { day: Day }>>(
        `select min(day) as day, currency, sum(count) as count, cast(sum(micros) as text) as micros
         from daySpend where ${IN_RANGE} group by substr(day, 1, ${keyLength}), currency`,
        range,
      );
      return rows.map(withSpend);
    },

    /** A row for each product and currency. All time reads totals; a range reads its entries. */
    async productTotals(range?: DayRange): Promise<ProductTotal[]> {
      const rows = range
        ? await inRange<SpendRow<ProductTotal>>(
            `select productId, iif(unitCost is null, '', currency) as currency, count(*) as count,
              cast(coalesce(sum(cast(replace(unitCost, '.', '') as integer)), 0) as text) as micros,
              max(day) as lastUsedOn
            from entries indexed by entriesByDay where ${IN_RANGE} and ${LIVE} group by 1, 2`,
            range,
          )
        : await query<SpendRow<ProductTotal>>(
            `select nullif(productId, '') as productId, currency, count,
              cast(micros as text) as micros,
              (select day from entries indexed by entriesByProduct
                where account = total.account and productId is nullif(total.productId, '')
                and ${LIVE} order by loggedAt desc limit 1) as lastUsedOn
            from productSpend total where account = ?`,
            [account],
          );
      return rows.map(withSpend);
    },

    /** Oldest first. */
    entriesBetween: (range: DayRange) =>
      inRange<LocalEntry>(
        `${SELECT_ENTRIES} indexed by entriesByDay where ${IN_RANGE} and ${LIVE}
        order by loggedAt, rowid`,
        range,
      ),

    async firstDay(): Promise<Day | null> {
      const [first] = await query<{ day: Day | null }>(
        'select min(day) as day from dayTotals where account = ?',
        [account],
      );
      return first?.day ?? null;
    },

    async lastEntryBefore(instant: string): Promise<LocalEntry | null> {
      const [entry] = await query<LocalEntry>(
        `${SELECT_ENTRIES} where account = ? and loggedAt < ? and ${LIVE}
        order by loggedAt desc limit 1`,
        [account, instant],
      );
      return entry ?? null;
    },

    /** Hands over every entry, oldest first, a page at a time so that logging can go on between. */
    async eachPage(visit: (entries: LocalEntry[]) => void): Promise<void> {
      let last: LocalEntry | undefined;
      do {
        const page = await query<LocalEntry>(
          `${SELECT_ENTRIES} where account = ? and loggedAt >= ? and (loggedAt, id) > (?, ?)
          and ${LIVE} order by loggedAt, id limit ${EXPORT_PAGE_ENTRIES}`,
          [account, last?.loggedAt ?? '', last?.loggedAt ?? '', last?.id ?? ''],
        );
        if (page.length > 0) visit(page);
        last = page[EXPORT_PAGE_ENTRIES - 1];
      } while (last);
    },
  };
}

export type History = ReturnType<typeof createHistory>;
