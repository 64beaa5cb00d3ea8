export const figure = (value: number) => String(Math.round(value * 10) / 10);

export const percent = (share: number) => `${Math.round(share * 100)}%`;

export const days = (count: number) => `${count} ${count === 1 ? 'day' : 'days'}`;

export const pouches = (count: number) =>
  `${figure(count)} ${figure(count) === '1' ? 'pouch' : 'pouches'}`;

/** The app rewrites this form for a 12-hour clock. */
export const clock = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
