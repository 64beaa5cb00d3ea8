import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { blocks, friendships } from '../friends/tables';
import { products } from '../products/tables';
import { startTestServer } from '../testing/test-server';
import { needsReview } from './note-filter';
import { noteReports, ratings } from './tables';

let server, db, author, reader, product;
const member = (fields) => server.signUp({ premium: true, ...fields });
const rate = (stars, note, as = author) =>
  as.call('PUT', `/ratings/${product.id}`, { stars, note });
const page = async (as = reader) => (await as.call('GET', `/ratings/${product.id}`)).body;
const report = (noteId, as = reader) =>
  as.call('POST', `/ratings/${product.id}/reports`, { noteId });
const search = async (text) =>
  (await reader.call('GET', `/ratings?q=${encodeURIComponent(text)}`)).body.products;

beforeAll(async () => {
  server = await startTestServer();
  db = server.context.db;
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setTime('2026-09-16T00:30:00Z');
  author = await member({ displayName: 'Ada' });
  reader = await member({ timezone: 'America/Chicago' });
  const fields = { name: 'Frost', flavour: 'Mint', strengthMg: 6, status: 'approved' };
  [product] = await db
    .insert(products)
    .values({ brand: author.handle, ...fields })
    .returning();
});

describe('rating', () => {
  test('a later rating replaces the earlier one, also in parallel', async () => {
    await Promise.all([rate(4, 'Good'), rate(5, 'Great'), rate(3)]);
    expect((await rate(2, '  Too\nsweet ')).body).toMatchObject({
      average: 2,
      count: 1,
      own: { stars: 2, note: 'Too sweet', noteStatus: 'shown' },
      notes: [],
    });
    expect((await page()).notes).toEqual([
      { id: expect.any(String), stars: 2, note: 'Too sweet', day: '2026-09-15', author: null },
    ]);
  });

  test('search by brand, flavour and strength gives the average, until it is withdrawn', async () => {
    await rate(4);
    await rate(1, null, reader);
    const text = `${product.brand} mint 6mg`;
    expect(await search(text)).toMatchObject([
      { product: { id: product.id }, average: 2.5, count: 2 },
    ]);
    await author.call('DELETE', `/ratings/${product.id}`);
    expect(await search(text)).toMatchObject([{ average: 1, count: 1 }]);
    expect(await search(`${product.brand} 3mg`)).toEqual([]);
    expect(await search('zyn chill 3')).toMatchObject([{ average: null, count: 0 }]);
  });

  test("an empty search starts with the reader's own products", async () => {
    await reader.addEntries([{ loggedAt: server.now(), productId: product.id }]);
    const [first, second] = await search('');
    expect([first.product.id, second.product.brand]).toEqual([product.id, 'ALP']);
  });

  test('the page has the 30 latest notes, and counts every rating', async () => {
    for (let index = 0; index < 31; index += 1) {
      server.setTime(server.now() + 1000);
      await rate(3, `Note ${index}`, await member());
    }
    const { count, notes } = await page();
    expect([count, notes.length, notes[0].note]).toEqual([31, 30, 'Note 30']);
  });

  test.each([
    [0, '', 'stars'],
    [6, '', 'stars'],
    [2.5, '', 'stars'],
    ['4', '', 'stars'],
    [4, 'x'.repeat(281), 'note'],
    [4, 'a\0b', 'note'],
  ])('bad input %# is refused', async (stars, note, field) => {
    expect(await rate(stars, note)).toMatchObject({ status: 400, body: { field } });
  });

  test('a note can be 280 emoji', async () => {
    expect((await rate(5, '🍋'.repeat(280))).status).toBe(200);
  });

  test('a suggested product is seen only by its author, and not rated until approved', async () => {
    const suggested = { status: 'pending', createdBy: author.id };
    await db.update(products).set(suggested).where(eq(products.id, product.id));
    expect((await page(author)).product.status).toBe('pending');
    expect((await rate(4)).body.code).toBe('product_not_approved');
    expect((await page()).code).toBe('unknown_product');
    expect((await rate(4, '', reader)).status).toBe(404);
    expect(await search(product.brand)).toEqual([]);
  });
});

describe('who sees an author', () => {
  const relate = (status) =>
    db
      .insert(friendships)
      .values({ requesterId: author.id, addresseeId: reader.id, status, createdAt: new Date() });

  test.each([
    ['a stranger', () => undefined],
    ['someone with a request pending', () => relate('pending')],
    ['a blocker', () => db.insert(blocks).values({ blockerId: reader.id, blockedId: author.id })],
    ['the blocked', () => db.insert(blocks).values({ blockerId: author.id, blockedId: reader.id })],
  ])('%s reads the note and nothing of its author', async (_, arrange) => {
    await rate(4, 'Lasts long');
    await arrange();
    const seen = await page();
    expect(seen.notes).toMatchObject([{ note: 'Lasts long', author: null }]);
    const withoutProduct = JSON.stringify({ ...seen, product: undefined });
    for (const secret of [author.id, author.handle, 'Ada']) {
      expect(withoutProduct).not.toContain(secret);
    }
  });

  test('a friend sees the name', async () => {
    await rate(4, 'Lasts long');
    await relate('accepted');
    expect((await page()).notes[0].author).toEqual({ handle: author.handle, displayName: 'Ada' });
  });

  test('asking to be deleted takes stars and note away at once', async () => {
    await rate(1, 'Harsh');
    await rate(5, '', reader);
    await db.update(users).set({ deletedRequestedAt: new Date() }).where(eq(users.id, author.id));
    expect(await page()).toMatchObject({ average: 5, count: 1, notes: [] });
    expect(await search(product.brand)).toMatchObject([{ average: 5, count: 1 }]);
  });
});

describe('notes in review', () => {
  test('a profane note is hidden while its stars count, until it is rewritten', async () => {
    expect((await rate(1, 'Tastes like sh1t')).body.own.noteStatus).toBe('in_review');
    expect(await page()).toMatchObject({ average: 1, count: 1, notes: [] });
    await rate(1, 'Tastes bad');
    expect((await page()).notes).toHaveLength(1);
  });

  test("changing the stars does not undo the operator's removal", async () => {
    await rate(1, 'Spam');
    await db
      .update(ratings)
      .set({ hidden: true, reviewed: true })
      .where(eq(ratings.userId, author.id));
    expect((await rate(2, 'Spam')).body.own).toEqual({
      stars: 2,
      note: 'Spam',
      noteStatus: 'removed',
    });
  });

  test('a report counts once, hides the note from the reporter alone, and ends with the note', async () => {
    await rate(1, 'Spam');
    const [{ id }] = (await page()).notes;
    const reports = () => db.$count(noteReports, eq(noteReports.ratingId, id));
    await report(id);
    expect((await report(id)).body).toMatchObject({ count: 1, notes: [] });
    expect((await page(await member())).notes).toHaveLength(1);
    expect((await report(id, author)).status).toBe(404);
    expect((await report(randomUUID())).body.code).toBe('unknown_note');
    await rate(2, 'Spam');
    expect(await reports()).toBe(1);
    await rate(2, 'Mild');
    expect(await reports()).toBe(0);
  });

  test('the filter passes every name in the catalogue', async () => {
    const listed = await db.select().from(products);
    const names = listed
      .filter(({ brand }) => !brand.startsWith('user_'))
      .map(({ brand, name, flavour, strengthMg }) => `${brand} ${name} ${flavour} ${strengthMg}mg`);
    expect(names.length).toBeGreaterThan(150);
    expect(names.filter(needsReview)).toEqual([]);
  });

  test.each([
    'A nice assortment',
    'Assorted berries, a hint of cumin.',
    'Lowered my Fagerström score',
    'Like GÖTEBORGS RAPÉ, or Göteborgs Rape',
    'Grape, cassis and cucumber cocktail',
    'Day 455, 4.55 a can. Nice.Comes back',
  ])('the filter passes %j', (note) => expect(needsReview(note)).toBe(false));

  test.each([
    'FUUUCK',
    'f*ck this',
    'cumin and shit',
    'a55hole',
    'Cheap at pouches.shop',
    'https://a.example',
  ])('the filter holds %j', (note) => expect(needsReview(note)).toBe(true));
});
