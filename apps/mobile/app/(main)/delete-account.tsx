import { DeleteAccountScreen } from '~/components/domain/deletion/delete-account-screen';

export default function DeleteAccountRoute() {
  return <DeleteAccountScreen />;
}
