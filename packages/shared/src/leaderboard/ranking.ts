import { type Day, eachDay, weekEnding } from '../days';
import type { Person } from '../friends/schemas';
import { limitOn } from '../goals/limit';
import type { Goal } from '../goals/schemas';
import type { LeaderboardRow, Leaderboards } from './schemas';

/** A person's last week, in their own time zone. */
export interface RecentUse {
  today: Day;
  lastSyncedOn: Day | null;
  counts: Record<Day, number>;
  goals: Pick<Goal, 'plans' | 'endedOn'>[];
}

export interface Contestant extends Person {
  isYou: boolean;
  shares: boolean;
  use: RecentUse;
}

/** The order of the groups on a board. */
const TIERS = { measured: 0, overZeroLimit: 1, noGoal: 2, noData: 3 };

/** A day that began after the last sync would look like a day without pouches. */
export const isHeardFrom = ({ lastSyncedOn }: RecentUse, day: Day) =>
  lastSyncedOn !== null && day <= lastSyncedOn;

function scoreOf(use: RecentUse, period: Day[]) {
  const days = period.filter((day) => isHeardFrom(use, day));
  let [count, allowed, used, hasGoal] = [0, 0, 0, false];
  for (const day of days) {
    const [limit, logged] = [limitOn(use.goals, day), use.counts[day] ?? 0];
    count += logged;
    if (limit === null) continue;
    hasGoal = true;
    allowed += limit;
    used += logged;
  }
  const score = { count, hasGoal, percent: 0 };
  if (days.length === 0) return { ...score, tier: TIERS.noData };
  if (!hasGoal) return { ...score, tier: TIERS.noGoal };
  if (allowed === 0 && used > 0) return { ...score, tier: TIERS.overZeroLimit };
  const percent = allowed === 0 ? 100 : (100 * (allowed - used)) / allowed;
  return { ...score, percent, tier: TIERS.measured };
}

type Score = ReturnType<typeof scoreOf>;

const compareScores = (a: Score, b: Score) =>
  a.tier - b.tier || b.percent - a.percent || a.count - b.count;

function figuresOf({ count, hasGoal, percent, tier }: Score): LeaderboardRow['figures'] {
  // Rounding must not make someone who is just over or under look exactly at the limit.
  const rounded = Math.round(percent) || Math.sign(percent);
  return { count, hasGoal, percentUnder: tier === TIERS.measured ? rounded : null };
}

function rankOver(contestants: Contestant[], periodEnding: (today: Day) => Day[]) {
  const scored = contestants
    .map(({ use, ...person }) => ({ person, score: scoreOf(use, periodEnding(use.today)) }))
    .sort(
      (a, b) => compareScores(a.score, b.score) || (a.person.handle < b.person.handle ? -1 : 1),
    );

  const rows: LeaderboardRow[] = [];
  for (const [index, { person, score }] of scored.entries()) {
    const { handle, displayName, isYou, shares } = person;
    const isRanked = score.tier !== TIERS.noData;
    const figures = isRanked && (isYou || shares) ? figuresOf(score) : null;
    const [above, scoreAbove] = [rows.at(-1), scored[index - 1]?.score];
    // Sharing a rank with someone whose figures are hidden would give those figures away.
    const isTie = figures && above?.figures && scoreAbove && compareScores(scoreAbove, score) === 0;
    const rank = isTie ? above.rank : index + 1;
    rows.push({ handle, displayName, isYou, rank: isRanked ? rank : null, figures });
  }
  return rows;
}

/** Best first: furthest under the limit, then fewest pouches. */
export const rankContestants = (contestants: Contestant[]): Leaderboards => ({
  daily: rankOver(contestants, (today) => [today]),
  weekly: rankOver(contestants, (today) => eachDay(weekEnding(today))),
});
