import { CoachScreen } from '~/components/domain/coach/coach-screen';

export default function CoachRoute() {
  return <CoachScreen />;
}
