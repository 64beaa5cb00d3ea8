import type { Goal } from '../goals/schemas';
import { findMilestone } from './milestone';
import { findPeak } from './peak';
import type { Finding } from './schemas';
import { findSuggestion } from './suggestion';
import { findTrends } from './trend';
import type { Usage } from './usage';

/** The coach's cards, in the order shown. The methods are explained in docs/coach.md. */
export const findInsights = (usage: Usage, goals: readonly Goal[]): Finding[] => [
  ...findTrends(usage),
  ...findPeak(usage),
  ...findSuggestion(usage, goals),
  ...findMilestone(usage, goals),
];
