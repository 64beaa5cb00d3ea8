import { ChangePasswordScreen } from '~/components/domain/sign-in/change-password-screen';

export default function Password() {
  return <ChangePasswordScreen />;
}
