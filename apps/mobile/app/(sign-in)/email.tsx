import { AddressScreen } from '~/components/domain/sign-in/address-screen';

export default function Email() {
  return <AddressScreen purpose="sign-in" />;
}
