import { GoalFormScreen } from '~/components/domain/goals/goal-form-screen';

export default function NewGoalRoute() {
  return <GoalFormScreen mode="new" />;
}
