import { addDays, daysBetween, eachDay } from '../days';
import { limitOn, runningGoal } from '../goals/limit';
import type { Goal } from '../goals/schemas';
import { peakHourOf } from './peak';
import type { Finding } from './schemas';
import { mean } from './statistics';
import type { DayUsage, Usage } from './usage';
import { clock, days, figure, pouches } from './wording';

const RECENT_DAYS = 7;

/** An idea about routine. It is never about how much nicotine to take, or when. */
function routineIdea(usage: Usage) {
  const hour = peakHourOf(usage);
  return hour === undefined
    ? 'Noticing what you were doing just before a pouch can show which ones are only habit.'
    : `Planning something else for ${clock(hour)}, your busiest hour, may make the day easier.`;
}

/** The next change that the user's own plan makes to the limit within a week, if any. */
function comingChange(goals: readonly Goal[], { today }: Usage) {
  const limitToday = limitOn(goals, today);
  for (const day of eachDay({ from: addDays(today, 1), to: addDays(today, RECENT_DAYS) })) {
    const limit = limitOn(goals, day);
    if (limit === null || limit === limitToday) continue;
    const wait = daysBetween(today, day);
    return ` Your plan sets the limit to ${limit} ${wait === 1 ? 'tomorrow' : `in ${days(wait)}`}.`;
  }
  return '';
}

function describe(usage: Usage, goals: readonly Goal[], recent: DayUsage[]) {
  const average = mean(recent.map(({ count }) => count));
  const logged = `You logged ${pouches(average)} a day in the last ${days(recent.length)}.`;
  if (!runningGoal(goals)) {
    return {
      title: 'Try setting a goal',
      text: `${logged} A daily limit of your own choosing gives you something to compare each day with.`,
    };
  }

  const coming = comingChange(goals, usage);
  const excesses = recent.flatMap(({ day, count }) => {
    const limit = limitOn(goals, day);
    return limit === null ? [] : count - limit;
  });
  if (excesses.length === 0) {
    return { title: 'Get ready for your goal', text: `${logged}${coming} ${routineIdea(usage)}` };
  }

  const over = excesses.filter((excess) => excess > 0);
  const met = excesses.length - over.length;
  const record = `You were within your limit on ${met} of the last ${days(excesses.length)}`;
  if (over.length === 0) {
    return { title: 'Keep your routine', text: `${record}. What you are doing works.${coming}` };
  }
  const figures = `${record}, and otherwise over it by ${figure(mean(over))} on average.`;
  return met >= over.length
    ? { title: 'Plan for the harder days', text: `${figures}${coming} ${routineIdea(usage)}` }
    : {
        title: 'Make the goal fit',
        text: `${figures} ${routineIdea(usage)} You can also change the limit or its pace in Goals.`,
      };
}

export function findSuggestion(usage: Usage, goals: readonly Goal[]): Finding[] {
  const recent = usage.days.slice(-RECENT_DAYS);
  const [first] = recent;
  if (!first) return [];
  return [{ kind: 'suggestion', periodStart: first.day, ...describe(usage, goals, recent) }];
}
