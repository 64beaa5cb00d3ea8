import { cx } from 'class-variance-authority';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '~/components/ui/avatar';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { useTextScale } from '~/components/ui/text-scale';
import { Touchable } from '~/components/ui/touchable';

type Props = {
  userName: string;
  titles: string[];
  index: number;
  onSelect: (index: number) => void;
};

/** At the usual text size: the three titles, and everything else in the header. */
const titlesWidth = 140;
const otherWidth = 182;

/** The pills stay on one line, so their text grows only as far as the screen allows. */
const usePillScale = () =>
  useTextScale(Math.max(1, (useWindowDimensions().width - otherWidth) / titlesWidth));

export function MainHeader({ userName, titles, index, onSelect }: Props) {
  const textScale = usePillScale();
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-3">
      <Touchable
        aria-label="Settings"
        onPress={() => router.push('/settings')}
        className="items-center justify-center"
      >
        <Avatar own name={userName} />
      </Touchable>
      <View
        role="tablist"
        aria-label="Pages"
        className="mx-auto flex-1 flex-row gap-x-1.5"
        style={{ maxWidth: 240 * textScale }}
      >
        {titles.map((title, position) => (
          <Pill
            key={title}
            title={title}
            selected={position === index}
            onPress={() => onSelect(position)}
          />
        ))}
      </View>
      <IconButton icon={Search} label="Search ratings" onPress={() => router.push('/ratings')} />
    </View>
  );
}

function Pill({
  title,
  selected,
  onPress,
}: {
  title: string;
  selected: boolean;
  onPress: () => void;
}) {
  const textScale = usePillScale();
  return (
    <Touchable
      role="tab"
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      aria-selected={selected}
      onPress={onPress}
      className="grow justify-center"
    >
      <View
        className={cx(
          'min-h-9 items-center justify-center rounded-full border px-2',
          selected ? 'border-primary bg-primary' : 'border-edge',
        )}
      >
        <Text
          variant="small"
          weight={selected ? 'semibold' : 'medium'}
          tone={selected ? 'page' : 'secondary'}
          maxFontSizeMultiplier={Math.max(1, textScale)}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
