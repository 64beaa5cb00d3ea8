type WeekLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

// expo-localization reads `weekInfo`, which browsers have replaced. Here Monday is 1 and Sunday 7.
const locale: WeekLocale = new Intl.Locale(navigator.language);

export const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 1) % 7;
