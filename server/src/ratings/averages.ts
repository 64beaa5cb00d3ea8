import type { Product } from '@pouch/shared/products/schemas';
import type { RatedProduct } from '@pouch/shared/ratings/schemas';
import type { Context } from '../context';
import type { Statement } from '../database/database';

/** $1 is the products. An account that an operator has marked stops counting before its purge. */
const READ_TOTALS: Statement = {
  name: 'rating_totals',
  text: `
    select product_id as id, sum(count)::int as count, sum(stars)::int as stars from (
      select product_id, count, stars from rating_totals
      union all
      select product_id, -1, -stars from ratings
      where user_id = any(array(select id from users where deleted_requested_at is not null))
    ) parts
    where product_id = any($1::uuid[])
    group by product_id`,
};

/** Gives a function that adds its average and count to any of these products. */
export async function readAverages({ database }: Context, found: Product[]) {
  const ids = found.map(({ id }) => id);
  const rows = await database.run<{ id: string; count: number; stars: number }>(READ_TOTALS, [ids]);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (product: Product): RatedProduct => {
    const { count = 0, stars = 0 } = byId.get(product.id) ?? {};
    return { product, average: count > 0 ? stars / count : null, count };
  };
}
