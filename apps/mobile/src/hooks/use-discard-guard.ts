import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { goBack } from '~/components/layout/screen';
import { confirm } from '~/components/patterns/confirm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before a form's screen is left with unsaved input, and leaves it once that is saved. */
export function useDiscardGuard({ dirty }: { dirty: boolean }, isSaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(dirty && !isSaved, ({ data }) => {
    void confirm(DISCARD).then((isSure) => isSure && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
}
