import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

// No table here holds an address in clear: most belong to nobody with an account yet.

/** `holder` is a known device's hash, or empty for everybody else. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    addressHash: text().notNull(),
    holder: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.addressHash, table.holder] })],
);

/** How much of a limit is used. The subject is an email address or a client's network address. */
export const signInTries = pgTable(
  'sign_in_tries',
  {
    subjectHash: text().notNull(),
    holder: text().notNull(),
    limitName: text().notNull(),
    used: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.holder, table.limitName] })],
);

export const knownDevices = pgTable(
  'known_devices',
  { deviceHash: text().primaryKey(), userId: owner(), expiresAt: instant().notNull() },
  (table) => [index('known_devices_by_user').on(table.userId)],
);

/** A visit to Google. `handBackHash` and `callbackQuery` are set when the browser comes back. */
export const googleVisits = pgTable('google_visits', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  pkceVerifier: text().notNull(),
  appChallenge: text().notNull(),
  returnTo: text().notNull(),
  handBackHash: text().unique('google_visits_hand_back_hash_unique'),
  callbackQuery: text(),
  expiresAt: instant().notNull(),
});

/** A Google identity that waits for its address to be confirmed by code. */
export const googleTickets = pgTable('google_tickets', {
  ticketHash: text().primaryKey(),
  addressHash: text().notNull(),
  googleSubject: text().notNull(),
  expiresAt: instant().notNull(),
});
