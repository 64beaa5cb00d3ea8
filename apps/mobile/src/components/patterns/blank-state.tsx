import { View } from 'react-native';
import { Button } from '../ui/button';
import { Icon, type Glyph } from '../ui/icon';
import { Text } from '../ui/text';

type Props = {
  icon: Glyph;
  title: string;
  line?: string;
  action?: { label: string; onPress: () => void };
};

export function BlankState({ icon, title, line, action }: Props) {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-raised">
        <Icon icon={icon} size={22} />
      </View>
      <View className="gap-1">
        <Text variant="strong" align="center">
          {title}
        </Text>
        {line ? (
          <Text variant="small" tone="secondary" align="center">
            {line}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="outline" size="small" {...action} />}
    </View>
  );
}
