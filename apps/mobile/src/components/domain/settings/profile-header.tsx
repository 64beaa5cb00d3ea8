import { router } from 'expo-router';
import { View } from 'react-native';
import { Column } from '~/components/layout/stack';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { useMe } from '~/hooks/use-account';

export function ProfileHeader() {
  const { displayName = '', handle } = useMe().profile ?? {};
  const [initial = ''] = displayName;
  return (
    <Column align="center">
      <View aria-hidden className="h-20 w-20 items-center justify-center rounded-full bg-primary">
        <Text variant="title" tone="page" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <Column gap={0} className="self-stretch">
        <Text variant="heading" align="center">
          {displayName}
        </Text>
        <Text tone="secondary" align="center">
          @{handle}
        </Text>
      </Column>
      <Button
        variant="outline"
        size="small"
        label="Edit profile"
        onPress={() => router.push('/profile')}
      />
    </Column>
  );
}
