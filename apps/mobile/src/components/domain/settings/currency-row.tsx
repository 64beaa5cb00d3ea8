import { currencyChoices } from '@pouch/shared/profile/choices';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { ListRow } from '~/components/patterns/list-row';
import { ChoiceSheet } from './choice-sheet';

type Props = { value: string | undefined; onChange: (currency: string) => void };

export function CurrencyRow({ value, onChange }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow icon={Banknote} title="Currency" value={value} onPress={() => setChoosing(true)} />
      <ChoiceSheet
        open={isChoosing}
        title="Currency"
        searchLabel="Search currencies"
        choices={currencyChoices}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
