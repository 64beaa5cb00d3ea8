import { setImmediate as nextTick } from 'node:timers/promises';
import { startTestServer } from '@pouch/server/testing/test-server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pouch/shared/days';
import { entrySchema } from '@pouch/shared/entries/schemas';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const START = Date.parse('2026-10-24T21:00:00Z');

const clockError = fc.constantFrom(0, -2 * HOUR_MS, -1, 4 * MINUTE_MS, 3 * HOUR_MS, 400 * DAY_MS);
const often = (weight, ...names) => names.map((name) => ({ weight, arbitrary: fc.constant(name) }));
const step = fc.record({
  phone: fc.nat(2),
  pick: fc.nat(5),
  clockError,
  wait: fc.constantFrom(0, 0, 1, 1000, 10 * MINUTE_MS),
  action: fc.oneof(
    ...often(8, 'deliver'),
    ...often(3, 'log', 'edit', 'sync', 'arrive'),
    ...often(2, 'delete', 'undo'),
    ...often(1, 'retime', 'restart', 'loseAnswer', 'repeat', 'fail503', 'fail401', 'setClock'),
  ),
});
const schedule = fc.record({
  clockErrors: fc.tuple(clockError, clockError, clockError),
  steps: fc.array(step, { minLength: 20, maxLength: 50, size: 'max' }),
});

// The rule, written again here so that the product is not judged by its own code.
const outranks = (a, b) =>
  a.updatedAt > b.updatedAt || (a.updatedAt === b.updatedAt && !!a.deletedAt && !b.deletedAt);
const contentOf = ({ id, strengthMg, deletedAt }) => `${id} ${strengthMg} ${!!deletedAt}`;
const byId = (entries) =>
  Object.fromEntries(entries.map((entry) => [entry.id, entrySchema.parse(entry)]));
const refusal = (status, code) => Response.json({ code, message: code }, { status });

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** The way to the real server, with a record of the versions that it took, in their order. */
function createWire() {
  const accepted = [];
  const writes = [];
  async function reach(request) {
    const reply = await server.app.inject(request);
    expect(reply.statusCode).toBeLessThan(500);
    if (request.method === 'POST') {
      const { entries } = JSON.parse(request.payload);
      accepted.push(...entries.filter((_, index) => reply.json().results[index].entry));
    } else if (request.method === 'PUT' && reply.statusCode === 200) {
      accepted.push({ ...JSON.parse(request.payload), id: reply.json().id });
    }
    return new Response(reply.body, { status: reply.statusCode, headers: reply.headers });
  }
  return { accepted, writes, reach };
}

/** A phone whose sync requests wait, in `held`, until the schedule decides their fate. */
async function openHeldPhone(user, wire, error) {
  const link = { held: undefined };
  const phone = await openTestPhone(server, undefined, {
    async fetch(sent) {
      const url = sent.url.slice(server.url.length);
      const headers = Object.fromEntries(sent.headers);
      const request = { method: sent.method, url, headers, payload: await sent.text() };
      if (!url.startsWith('/log-entries')) return wire.reach(request);
      if (request.payload) wire.writes.push(request);
      return new Promise((resolve, reject) => (link.held = { request, resolve, reject }));
    },
  });
  phone.state.clockError = error;
  await phone.client.signIn(user.token);

  const arrive = async () =>
    link.held && (link.held.response ??= await wire.reach(link.held.request));
  const release = (how) => {
    const { held } = link;
    link.held = undefined;
    if (held) how(held);
  };
  async function settle() {
    do await nextTick();
    while (!link.held && phone.account.sync.status.getState().isSyncing);
  }
  async function deliver() {
    await arrive();
    release(({ resolve, response }) => resolve(response));
    await settle();
  }
  await settle();
  const rows = () => phone.file.prepare('select * from entries order by rowid').all();
  return { phone, link, arrive, release, settle, deliver, rows };
}

async function play({ clockErrors, steps }) {
  let time = START;
  server.setTime(time);
  const user = await server.signUp();
  const wire = createWire();
  const phones = [];
  for (const error of clockErrors) phones.push(await openHeldPhone(user, wire, error));
  /** The last version that a person made of each entry on each phone. */
  const made = new Map();
  const note = (at, id) =>
    made.set(
      `${phones.indexOf(at)} ${id}`,
      at.rows().find((row) => row.id === id),
    );

  for (const [index, { action, pick, ...each }] of steps.entries()) {
    server.setTime((time += each.wait));
    const at = phones[each.phone];
    const { phone, link, arrive, release } = at;
    const { logbook, sync } = phone.account;
    const rows = at.rows();
    const id = rows[pick % rows.length]?.id;
    const change = async (write) => id && (await write(), note(at, id));
    await {
      log: async () => note(at, (await logbook.add()).id),
      edit: () => change(() => logbook.edit(id, { strengthMg: index })),
      retime: () =>
        change(() => logbook.edit(id, { loggedAt: phone.device.now() - pick * DAY_MS })),
      delete: () => change(() => logbook.remove(id)),
      undo: () => change(() => logbook.restore(id)),
      sync: () => void sync.run(),
      arrive,
      deliver: at.deliver,
      loseAnswer: () => arrive().then(() => release(({ reject }) => reject(new Error('lost')))),
      repeat: () =>
        wire.writes.length && wire.reach(wire.writes.at(-1 - (pick % wire.writes.length))),
      fail503: () => release(({ resolve }) => resolve(refusal(503, 'unavailable'))),
      async fail401() {
        if (!link.held) return;
        release(({ resolve }) => resolve(refusal(401, 'unauthorized')));
        while (phone.session.status === 'signed-in') await nextTick();
        link.held = undefined;
        await phone.client.signIn(user.token);
      },
      restart: () => ((link.held = undefined), phone.restart()),
      setClock: () => (phone.state.clockError = each.clockError),
    }[action]();
    await at.settle();
  }

  async function syncFully(at) {
    void at.phone.account.sync.run();
    do await at.deliver();
    while (at.link.held);
  }
  // An edit of a version stamped at the very edge of the allowed drift needs the clock to move on.
  server.setTime(time + 1000);
  for (const at of phones) {
    await syncFully(at);
    for (const { id } of await at.phone.account.sync.waiting(99)) {
      await at.phone.account.logbook.correctTime(id);
      note(at, id);
      await syncFully(at);
    }
  }
  for (const at of phones.slice(0, -1)) await syncFully(at);

  const final = byId((await user.call('GET', '/log-entries/changes')).body.entries);
  const picked = {};
  for (const version of wire.accepted) {
    const best = picked[version.id];
    if (!best || outranks(version, best)) picked[version.id] = version;
  }
  const withoutCreation = (entries) =>
    Object.fromEntries(Object.values(entries).map(({ createdAt, ...rest }) => [rest.id, rest]));
  expect(withoutCreation(final)).toEqual(withoutCreation(picked));

  const arrived = new Set(wire.accepted.map(contentOf));
  const lost = [...made.values()].filter(
    (version) =>
      !final[version.id] ||
      (outranks(version, final[version.id]) && !arrived.has(contentOf(version))),
  );
  expect(lost).toEqual([]);

  for (const { phone, rows } of phones) {
    expect(byId(rows())).toEqual(final);
    expect(await phone.account.sync.countWaiting()).toBe(0);
    phone.client.stop();
    phone.file.close();
  }
}

test(
  'three phones with wrong clocks and a bad network end on the version that the rule picks',
  () => fc.assert(fc.asyncProperty(schedule, play), { seed: SEED, numRuns: SCHEDULES }),
  SCHEDULES * 5000,
);
