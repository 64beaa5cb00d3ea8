import type { Goal, Plan } from '@pouch/shared/goals/schemas';
import type { Account } from '../account';

/** Edits the given goal. Without one it starts a goal, which ends any that is running. */
export const saveGoal = ({ api, adopt }: Account, body: Plan, edited?: Goal) =>
  adopt(
    edited
      ? api.PUT('/goals/{id}', { params: { path: { id: edited.id } }, body })
      : api.POST('/goals', { body }),
  );

export const endGoal = ({ api, adopt }: Account, { id }: Goal) =>
  adopt(api.DELETE('/goals/{id}', { params: { path: { id } } }));
