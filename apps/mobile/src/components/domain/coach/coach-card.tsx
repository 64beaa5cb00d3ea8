import type { Coach } from '@pouch/shared/coach/schemas';
import { router } from 'expo-router';
import { StatTile } from '~/components/patterns/stat-tile';
import { usePremium } from '~/hooks/use-premium';
import { formatCount } from '~/lib/format';
import { useCoach, withLocalHours } from './use-coach';

const LOCKED = { value: 'Insights', detail: 'With Premium' };

function summarise(coach: Coach | undefined) {
  if (!coach) return { value: 'Insights', detail: 'Trends and peak hours' };
  if (coach.daysMissing > 0) return { value: 'Not yet', detail: 'After a week of logs' };
  return {
    value: formatCount(coach.insights.length, 'insight'),
    detail: withLocalHours(coach.insights[0]?.title ?? ''),
  };
}

export function CoachCard() {
  const { data } = useCoach();
  const summary = usePremium() ? summarise(data) : LOCKED;
  return <StatTile label="Coach" {...summary} onPress={() => router.push('/coach')} />;
}
