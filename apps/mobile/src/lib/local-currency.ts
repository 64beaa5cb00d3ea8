import { getLocales } from 'expo-localization';

export const localCurrency = () => getLocales()[0].currencyCode;
