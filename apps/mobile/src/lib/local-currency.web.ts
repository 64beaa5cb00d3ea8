import { currencyChoices } from '@pouch/shared/profile/choices';
import { getLocales } from 'expo-localization';

const EURO_AREA = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** A browser tells only its region. A country's own currency code starts with the country's. */
export function localCurrency(): string | null {
  const [{ regionCode }] = getLocales();
  if (!regionCode) return null;
  if (EURO_AREA.includes(regionCode)) return 'EUR';
  return currencyChoices().find(({ value }) => value.startsWith(regionCode))?.value ?? null;
}
