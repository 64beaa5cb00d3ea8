import { addMonths, type Day, type DayRange } from '../days';

export const START_DATE_OUT_OF_RANGE = {
  code: 'start_date_out_of_range',
  message: 'A goal can start up to 10 years back or 1 year ahead.',
  field: 'startDate',
};

export const startDateRange = (today: Day): DayRange => ({
  from: addMonths(today, -120),
  to: addMonths(today, 12),
});

export function canStartOn(startDate: Day, today: Day): boolean {
  const { from, to } = startDateRange(today);
  return from <= startDate && startDate <= to;
}
