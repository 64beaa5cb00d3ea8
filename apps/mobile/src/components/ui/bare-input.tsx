import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput, type TextInputProps } from 'react-native';

/** A sheet moves clear of the keyboard only for its own kind of input. */
export function BareInput(props: TextInputProps) {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
