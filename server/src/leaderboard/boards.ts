import { rankContestants } from '@pouch/shared/leaderboard/ranking';
import type { Member } from '../friends/members';

export const leaderboardsOf = (members: Member[]) =>
  rankContestants(members.filter(({ isYou, appears }) => isYou || appears));
