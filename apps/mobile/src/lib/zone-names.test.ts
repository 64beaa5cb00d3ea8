import { clockTime, timezoneSchema } from '@pouch/shared/days';
import { acceptBothZoneNames } from './zone-names';

const NodeFormat = Intl.DateTimeFormat;
const OWN_ZONE = 'America/Ciudad_Juarez';
const NOON = Date.parse('2026-09-16T12:00Z');

// As in Hermes' PlatformIntlApple.mm: a list, which the default zone joins once it has been used.
beforeAll(() => {
  const listed = new Set(['Asia/Calcutta']);
  Intl.DateTimeFormat = function (locale, { timeZone, ...options } = {}) {
    if (!timeZone) listed.add(OWN_ZONE);
    else if (!listed.has(timeZone)) throw new RangeError('Incorrect timeZone information provided');
    return new NodeFormat(locale, { ...options, timeZone: timeZone ?? OWN_ZONE });
  };
  acceptBothZoneNames();
});
afterAll(() => (Intl.DateTimeFormat = NodeFormat));

test("the phone's own zone works although Apple does not list it", () => {
  expect(clockTime(NOON, OWN_ZONE)).toBe('06:00');
});

test('a zone that is listed under its other name works, and keeps the name it was given', () => {
  expect(clockTime(NOON, 'Asia/Kolkata')).toBe('17:30');
  expect(timezoneSchema.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
});

test('a made-up zone is still refused', () => {
  expect(timezoneSchema.safeParse('Europe/Atlantis').success).toBe(false);
});
