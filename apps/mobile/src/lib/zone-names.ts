// Hermes on iOS accepts only the zone names that Apple lists, and Android only those of its tz
// database. Each has some zones under one name alone, while entries and profiles may use either.
const RENAMED_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['UTC', 'Etc/UTC'],
];

const otherNameOf = (zone: string) =>
  RENAMED_ZONES.find((names) => names.includes(zone))?.find((name) => name !== zone);

/** Patches Intl itself, because @date-fns/tz calls it directly. */
export function acceptBothZoneNames() {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locale, options]: [string?, Intl.DateTimeFormatOptions?]) {
      try {
        return new Format(locale, options);
      } catch (error) {
        if (!options?.timeZone) throw error;
        // Formatting in the phone's own zone adds that zone to the names that iOS accepts.
        const own = new Format().resolvedOptions().timeZone;
        const timeZone = options.timeZone === own ? own : otherNameOf(options.timeZone);
        if (!timeZone) throw error;
        return new Format(locale, { ...options, timeZone });
      }
    },
  });
}
