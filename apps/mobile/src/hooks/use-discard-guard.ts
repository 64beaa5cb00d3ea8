import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '~/components/layout/screen';
import { confirm } from '~/components/patterns/confirm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before a screen with unsaved input is left. Gives the way out for after a save. */
export function useDiscardGuard(hasUnsaved: boolean) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved.current) leave();
    else void confirm(DISCARD).then((isSure) => isSure && leave());
  });
  return () => {
    isSaved.current = true;
    goBack();
  };
}
