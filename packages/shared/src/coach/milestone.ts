import { addDays } from '../days';
import { limitChanges, runningGoal } from '../goals/limit';
import { MILESTONE_TITLES, STREAK_MILESTONES } from '../goals/milestones';
import { missedDays } from '../goals/progress';
import type { Goal } from '../goals/schemas';
import type { Finding } from './schemas';
import type { Usage } from './usage';
import { days } from './wording';

/** The finished days in a row that were met. The window may be too short to see where they began. */
function describeRun({ plans }: Goal, start: string, usage: Usage) {
  const lastMissed = missedDays(limitChanges(plans), usage.days).at(-1);
  const since = lastMissed ? addDays(lastMissed, 1) : start;
  const run = usage.days.filter(({ day }) => day >= since);
  if (run.length === 0) return 'Your next day within your limit starts a run.';
  const atLeast = run[0]?.day === since ? '' : 'at least ';
  return `Up to yesterday, your run within your limit was ${atLeast}${days(run.length)}.`;
}

export function findMilestone(usage: Usage, goals: readonly Goal[]): Finding[] {
  const goal = runningGoal(goals);
  const start = goal?.plans[0]?.startDate;
  if (!goal || start === undefined || start >= usage.today) return [];

  const reached = goal.milestones.map(({ kind }) => kind);
  const latest = reached.at(-1);
  const next = STREAK_MILESTONES.find(({ kind }) => !reached.includes(kind));
  const upNext = next ? ` Next milestone: ${MILESTONE_TITLES[next.kind].toLowerCase()}.` : '';
  return [
    {
      kind: 'milestone',
      title: latest ? `Reached: ${MILESTONE_TITLES[latest].toLowerCase()}` : 'No milestone yet',
      text: describeRun(goal, start, usage) + upNext,
      periodStart: start,
    },
  ];
}
