import { AddressScreen } from '~/components/domain/sign-in/address-screen';

export default function ForgotPassword() {
  return <AddressScreen purpose="reset" />;
}
