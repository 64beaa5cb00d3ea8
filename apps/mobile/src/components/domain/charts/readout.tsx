import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { useEngine } from './drawing';

type Props = {
  text: string | undefined;
  /** Where the chosen value is, from 0 at the left to 1 at the right. */
  position: number;
  hint: string;
};

/** The exact value, above the chart where no finger covers it. */
export function Readout({ text, position, hint }: Props) {
  const { failed } = useEngine();
  return (
    <View aria-live="polite" className="min-h-8 flex-row items-center">
      {text ? (
        <>
          <View style={{ flexGrow: position }} />
          <View className="min-h-8 shrink justify-center rounded-sm bg-edge px-2.5 py-1">
            <Text variant="caption" align="center">
              {text}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - position }} />
        </>
      ) : (
        <Text variant="caption" weight="regular" tone={failed ? 'warning' : 'muted'}>
          {failed ? 'This browser needs a connection to load the charts once.' : hint}
        </Text>
      )}
    </View>
  );
}
