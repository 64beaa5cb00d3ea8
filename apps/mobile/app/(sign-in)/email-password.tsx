import { PasswordSignInScreen } from '~/components/domain/sign-in/password-sign-in-screen';

export default function EmailPassword() {
  return <PasswordSignInScreen />;
}
