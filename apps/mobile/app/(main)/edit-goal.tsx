import { GoalFormScreen } from '~/components/domain/goals/goal-form-screen';

export default function EditGoalRoute() {
  return <GoalFormScreen mode="edit" />;
}
