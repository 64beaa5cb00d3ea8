import { TextInput, type TextInputProps } from 'react-native';

/** The sheet's own input throws on blur in a browser. The box around this one shows the focus. */
export function BareInput({ style, ...props }: TextInputProps) {
  return <TextInput style={[style, { outlineStyle: 'solid', outlineWidth: 0 }]} {...props} />;
}
