import { planWriteSchema } from '@pouch/shared/goals/schemas';
import { meSchema } from '@pouch/shared/me';
import { idSchema } from '@pouch/shared/text';
import { z } from 'zod';
import { readMe } from '../accounts/read-me';
import type { Feature } from '../context';
import { readGoals } from './queries';
import { editGoal, endGoal, startGoal } from './write-goals';

const params = z.object({ id: idSchema });
const response = { 200: meSchema };

export const goalRoutes: Feature = (api, context) => {
  async function changeGoals(userId: string, write: () => Promise<void>) {
    // What the goal has earned so far is awarded before it changes or ends.
    await readGoals(context, userId);
    await write();
    context.events.emit('progress-changed', userId);
    return readMe(context, userId);
  }

  api.post(
    '/goals',
    {
      schema: {
        summary: 'Start a goal, ending the running one today',
        body: planWriteSchema,
        response,
      },
    },
    ({ caller, body }) => changeGoals(caller.id, () => startGoal(context, caller.id, body)),
  );

  api.put(
    '/goals/:id',
    {
      schema: {
        summary: "Change the running goal's limit from a start date on",
        params,
        body: planWriteSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }) =>
      changeGoals(caller.id, () => editGoal(context, caller.id, id, body)),
  );

  api.delete(
    '/goals/:id',
    {
      schema: { summary: 'End the running goal; past days keep their limits', params, response },
    },
    ({ caller, params: { id } }) => changeGoals(caller.id, () => endGoal(context, caller.id, id)),
  );
};
