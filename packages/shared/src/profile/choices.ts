import { foldText } from '../products/search';
// Hermes cannot list currencies or zones, so these come from CLDR and the IANA database.
import currencies from './currencies.json';
import timezones from './timezones.json';

export interface Choice {
  value: string;
  title: string;
  detail: string;
}

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'SEK', 'NOK', 'DKK', 'CHF', 'CAD', 'AUD', 'PLN'];

export const currencySymbol = (currency: string) =>
  currencies.find(({ code }) => code === currency)?.symbol ?? currency;

/** The currencies where pouches are most sold come first. */
export const currencyChoices = (): Choice[] =>
  [
    ...COMMON_CURRENCIES.flatMap((common) => currencies.filter(({ code }) => code === common)),
    ...currencies.filter(({ code }) => !COMMON_CURRENCIES.includes(code)),
  ].map(({ code, name }) => ({ value: code, title: name, detail: code }));

/** "New York" for America/New_York. */
export const zoneCity = (zone: string) => zone.replace(/.*\//, '').replaceAll('_', ' ');

export const timezoneChoices = (): Choice[] =>
  timezones.map((zone) => ({ value: zone, title: zoneCity(zone), detail: zone }));

/** Those that match the text, with the current one first. */
export function searchChoices(choices: readonly Choice[], text: string, current?: string) {
  const wanted = foldText(text).trim();
  const found = choices.filter(({ title, detail }) =>
    foldText(`${title} ${detail}`).includes(wanted),
  );
  return [
    ...found.filter(({ value }) => value === current),
    ...found.filter(({ value }) => value !== current),
  ];
}
