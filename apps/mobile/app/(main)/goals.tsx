import { GoalsScreen } from '~/components/domain/goals/goals-screen';

export default function GoalsRoute() {
  return <GoalsScreen />;
}
