import { CodeScreen } from '~/components/domain/sign-in/code-screen';

export default function Code() {
  return <CodeScreen />;
}
