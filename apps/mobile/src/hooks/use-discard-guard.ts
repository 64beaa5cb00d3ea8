import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { goBack } from '~/components/layout/screen';
import { confirm } from '~/components/patterns/confirm';
import { useCloseGuard } from '~/components/ui/close-guard';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export const askToDiscard = () => confirm(DISCARD);

/** Asks before a form's screen is left with unsaved input, and leaves it once that is saved. */
export function useDiscardGuard({ dirty }: { dirty: boolean }, isSaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(dirty && !isSaved, ({ data }) => {
    void askToDiscard().then((isSure) => isSure && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
}

/** Asks before a form's sheet is closed with unsaved input. */
export function useSheetDiscardGuard({ dirty }: { dirty: boolean }) {
  useCloseGuard(dirty ? askToDiscard : undefined);
}
