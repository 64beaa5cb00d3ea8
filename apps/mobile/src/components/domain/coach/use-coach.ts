import { coachQuery } from '@pouch/core/coach/queries';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { formatHour } from '~/lib/format';

export const useCoach = () => useQuery({ ...coachQuery(useAccount()), enabled: usePremium() });

/** The server writes 13:00, which this phone may call 1 PM, kept on one line. */
export const withLocalHours = (text: string) =>
  text.replace(/\b(\d\d):00\b/g, (_, hour: string) =>
    formatHour(Number(hour)).replace(' ', '\u00a0'),
  );
