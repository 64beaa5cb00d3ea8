/** Adds one entry to the totals, or takes it out. Part of version 1: never edit it. */
const tally = (row: 'new' | 'old', sign: 1 | -1) => {
  const counted = `where ${row}.deletedAt is null`;
  const micros = `${sign} * coalesce(cast(replace(${row}.unitCost, '.', '') as integer), 0)`;
  const currency = `iif(${row}.unitCost is null, '', ${row}.currency)`;
  const hour = `'$[' || ${row}.hour || ']'`;
  const addSpend =
    'do update set count = count + excluded.count, micros = micros + excluded.micros';
  return `
    insert into dayTotals (account, day) select ${row}.account, ${row}.day ${counted}
      on conflict do nothing;
    update dayTotals set
      count = count + ${sign},
      nicotine = nicotine + ${sign} * coalesce(cast(round(${row}.strengthMg * 100) as integer), 0),
      withoutStrength = withoutStrength + ${sign} * (${row}.strengthMg is null),
      hours = json_set(hours, ${hour}, json_extract(hours, ${hour}) + ${sign})
      ${counted} and account = ${row}.account and day = ${row}.day;
    insert into daySpend select ${row}.account, ${row}.day, ${currency}, ${sign}, ${micros}
      ${counted} on conflict ${addSpend};
    insert into productSpend
      select ${row}.account, coalesce(${row}.productId, ''), ${currency}, ${sign}, ${micros}
      ${counted} on conflict ${addSpend};`;
};

/** Version n is reached by script n. A released script never changes: add one, and its fixture. */
export const MIGRATIONS = [
  `
  create table accounts (
    key integer primary key autoincrement,
    userId text not null unique,
    me text,
    cursor text,
    epoch text,
    lastSyncedAt integer,
    clockOffset integer not null default 0
  );

  create table entries (
    account integer not null references accounts on delete cascade,
    id text not null,
    loggedAt text not null,
    day text not null,
    hour integer not null,
    timezone text not null,
    source text not null,
    productId text,
    strengthMg real,
    unitCost text,
    currency text,
    createdAt text not null,
    updatedAt text not null,
    deletedAt text,
    syncState text not null,
    failureCode text,
    failureMessage text,
    serverUpdatedAt text,
    primary key (account, id)
  );
  create index entriesByDay on entries (account, day) where deletedAt is null;
  create index entriesByTime on entries (account, loggedAt) where deletedAt is null;
  create index entriesByProduct on entries (account, productId, loggedAt) where deletedAt is null;
  create index entriesUnsynced on entries (account, syncState) where syncState <> 'synced';

  -- Nicotine is in hundredths of a mg and money in millionths, so that sums stay exact.
  -- An empty currency stands for no price, and an empty product for no product.
  create table dayTotals (
    account integer not null,
    day text not null,
    count integer not null default 0,
    nicotine integer not null default 0,
    withoutStrength integer not null default 0,
    hours text not null default '[0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0,0]',
    primary key (account, day)
  ) without rowid;
  create table daySpend (
    account integer, day text, currency text, count integer not null, micros integer not null,
    primary key (account, day, currency)
  ) without rowid;
  create table productSpend (
    account integer, productId text, currency text, count integer not null, micros integer not null,
    primary key (account, productId, currency)
  ) without rowid;

  create trigger entryAdded after insert on entries begin ${tally('new', 1)} end;
  create trigger entryChanged
    after update of day, hour, productId, strengthMg, unitCost, currency, deletedAt on entries
    begin ${tally('old', -1)} ${tally('new', 1)} end;
  create trigger entryRemoved after delete on entries begin ${tally('old', -1)} end;

  create trigger dayEmptied after update on dayTotals when new.count = 0 begin
    delete from dayTotals where account = new.account and day = new.day;
  end;
  create trigger daySpendEmptied after update on daySpend when new.count = 0 begin
    delete from daySpend where account = new.account and day = new.day and currency = new.currency;
  end;
  create trigger productSpendEmptied after update on productSpend when new.count = 0 begin
    delete from productSpend
    where account = new.account and productId = new.productId and currency = new.currency;
  end;
  `,
];
