import { WelcomeScreen } from '~/components/domain/sign-in/welcome-screen';

export default function Welcome() {
  return <WelcomeScreen />;
}
