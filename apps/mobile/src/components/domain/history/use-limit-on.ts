import { limitOn } from '@pouch/shared/goals/limit';
import type { LimitOn } from '@pouch/shared/history/usage';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '~/hooks/use-account';

export function useLimitOn(): LimitOn {
  const goals = useStore(useAccount().me, (me) => me.goals);
  return useCallback((day) => limitOn(goals, day), [goals]);
}
