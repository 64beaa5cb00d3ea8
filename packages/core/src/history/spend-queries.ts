import { type Day, monthOf, weekEnding } from '@pouch/shared/days';
import { barKeyLength, spendingByProduct, sumSpending } from '@pouch/shared/history/spend';
import type { Account } from '../account';
import { entryQuery } from '../entries/entry-query';

export type SpendSpan = 'week' | 'month' | 'all';

const RANGES = { week: weekEnding, month: monthOf, all: () => undefined };

/** The total and each product's share. All time reads one row a product, however long it is. */
export const spendQuery = (account: Account, span: SpendSpan, today: Day) =>
  entryQuery(account, ['spend', span, today], async (history) => {
    const rows = await history.productTotals(RANGES[span](today));
    return { ...sumSpending(rows), products: spendingByProduct(rows) };
  });

export const spendChartQuery = (account: Account, span: SpendSpan, today: Day) =>
  entryQuery(account, ['spend chart', span, today], async (history) => {
    let range = RANGES[span](today);
    if (!range) {
      const [firstDay, { from }] = [await history.firstDay(), weekEnding(today)];
      range = { from: firstDay && firstDay < from ? firstDay : from, to: today };
    }
    return { range, rows: await history.spendByPeriod(range, barKeyLength(range)) };
  });
