import { GoogleReturnScreen } from '~/components/domain/sign-in/google-return-screen';

export default function Google() {
  return <GoogleReturnScreen />;
}
