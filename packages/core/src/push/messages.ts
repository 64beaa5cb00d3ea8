import { MILESTONE_TITLES } from '@pouch/shared/goals/milestones';
import type { MilestoneKind } from '@pouch/shared/goals/schemas';
import type { PushMessage } from './push';

export const friendRequestMessage = (displayName: string): PushMessage => ({
  title: 'Friend request',
  body: `${displayName} would like to be your friend.`,
});

export const milestoneMessage = (kinds: MilestoneKind[]): PushMessage => ({
  title: kinds.length === 1 ? 'Milestone reached' : 'Milestones reached',
  body: kinds.map((kind) => MILESTONE_TITLES[kind]).join(' · '),
});
