import type { LeaderboardRow } from '@pouch/shared/leaderboard/schemas';
import { formatNumber, formatPouches } from '~/lib/format';

function describeAdherence(hasGoal: boolean, percentUnder: number | null) {
  if (!hasGoal) return 'No goal';
  if (percentUnder === null) return 'Over limit';
  if (percentUnder === 0) return 'At limit';
  return `${formatNumber(Math.abs(percentUnder))}% ${percentUnder > 0 ? 'under' : 'over'}`;
}

export function describeStanding({ rank, figures }: LeaderboardRow) {
  if (rank === null) return 'No data';
  if (!figures) return 'Rank only';
  const { hasGoal, percentUnder, count } = figures;
  return `${describeAdherence(hasGoal, percentUnder)} · ${formatPouches(count)}`;
}
