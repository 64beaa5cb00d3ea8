import { type Choice, searchChoices } from '@pouch/shared/profile/choices';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { BlankState } from '~/components/patterns/blank-state';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { SearchField } from '~/components/patterns/search-field';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';

const SHOWN_AT_ONCE = 30;

type ListProps = {
  searchLabel: string;
  choices: () => Choice[];
  value: string | undefined;
  onChoose: (value: string) => void;
};

type Props = ListProps & { open: boolean; title: string; onClose: () => void };

/** One choice from a long list, found by searching. The current one comes first. */
export function ChoiceSheet({ open, title, onClose, onChoose, ...list }: Props) {
  function choose(value: string) {
    onClose();
    onChoose(value);
  }
  return (
    <Sheet tall open={open} title={title} onClose={onClose}>
      <ChoiceList {...list} onChoose={choose} />
    </Sheet>
  );
}

function ChoiceList({ searchLabel, choices, value, onChoose }: ListProps) {
  const [text, setText] = useState('');
  const found = searchChoices(choices(), text, value);
  return (
    <>
      <SearchField label={searchLabel} value={text} onChangeText={setText} maxLength={40} />
      {found.length === 0 ? (
        <BlankState icon={SearchX} title="Nothing matches" line="Try another name, in English." />
      ) : (
        <RowGroup>
          {found.slice(0, SHOWN_AT_ONCE).map((choice) => (
            <ListRow
              key={choice.value}
              title={choice.title}
              detail={choice.detail}
              selected={choice.value === value}
              onPress={() => onChoose(choice.value)}
            />
          ))}
        </RowGroup>
      )}
      {found.length > SHOWN_AT_ONCE && (
        <Text variant="caption" weight="regular" tone="muted">
          There are more. Search to find yours.
        </Text>
      )}
    </>
  );
}
