import { AddressScreen } from '~/components/domain/sign-in/address-screen';

export default function SignUp() {
  return <AddressScreen purpose="sign-up" />;
}
