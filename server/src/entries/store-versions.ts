import type { Entry } from '@pouch/shared/entries/schemas';
import type { Database, Statement } from '../database/database';
import { accountDeleted } from '../http/refusal';

/**
 * $1 is the user, $2 the versions as JSON, $3 their count, and $4 the highest change number that
 * the caller has read: a row changed since then is left alone.
 *
 * Raising the counter locks the user's row until the commit, so change numbers commit in order.
 */
export const STORE_VERSIONS: Statement = {
  name: 'store_versions',
  text: `
    with account as (
      update users set change_counter = change_counter + $3::bigint
      where id = $1::uuid and deleted_requested_at is null
      returning change_counter - $3::bigint as previous
    ), incoming as (
      select *, row_number() over () as position from json_to_recordset($2::text::json) as version(
        id uuid, "loggedAt" timestamptz, day date, hour smallint, timezone text, source entry_source,
        "productId" uuid, "strengthMg" numeric, "unitCost" numeric, currency text,
        "createdAt" timestamptz, "updatedAt" timestamptz, "deletedAt" timestamptz)
    ), new_products as (
      select id, exists (
        select from products where products.id = named.id
          and (status = 'approved' or created_by = $1::uuid)) as visible
      from (select distinct "productId" as id from incoming where "productId" is not null) named
      where (select 1 from user_products where user_id = $1::uuid and product_id = named.id) is null
    ), first_used as (
      insert into user_products (user_id, product_id)
      select $1::uuid, id from new_products, account where visible
      on conflict do nothing
    ), written as (
      insert into log_entries (user_id, id, change_number, logged_at, day, hour, timezone, source,
        product_id, strength_mg, unit_cost, currency, created_at, updated_at, deleted_at)
      select $1::uuid, id, previous + position, "loggedAt", day, hour, timezone, source,
        "productId", "strengthMg", "unitCost", currency, "createdAt", "updatedAt", "deletedAt"
      from incoming, account
      where not exists (select from new_products where id = "productId" and not visible)
      on conflict (user_id, id) do update set
        (change_number, logged_at, day, hour, timezone, source, product_id, strength_mg,
          unit_cost, currency, updated_at, deleted_at)
        = (excluded.change_number, excluded.logged_at, excluded.day, excluded.hour,
          excluded.timezone, excluded.source, excluded.product_id, excluded.strength_mg,
          excluded.unit_cost, excluded.currency, excluded.updated_at, excluded.deleted_at)
      where log_entries.change_number <= $4::bigint
      returning id
    )
    select to_json(array(select id from written)) as written,
      to_json(array(select id from new_products where not visible)) as "unknownProducts"
    from account`,
};

export async function storeVersions(
  database: Database,
  userId: string,
  versions: Entry[],
  lastChangeRead: number,
) {
  const [outcome] = await database.run<{ written: string[]; unknownProducts: string[] }>(
    STORE_VERSIONS,
    [userId, JSON.stringify(versions), versions.length, lastChangeRead],
  );
  if (!outcome) throw accountDeleted();
  return outcome;
}
