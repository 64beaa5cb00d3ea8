import { Button, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  privacySensitive,
} from '@expo/ui/swift-ui/modifiers';
import type { TimelineProps } from '@pouch/core/widget/timeline-props';
import type { WidgetEnvironment } from 'expo-widgets';

/**
 * Babel turns this function into text that the widget's own process runs. It can use nothing from
 * outside its body but @expo/ui: no tokens, no helpers, and no syntax that needs a Babel helper.
 */
export function iosLayout(props: TimelineProps, environment: WidgetEnvironment) {
  'widget';
  const colors = { card: '#141414', primary: '#fafafa', secondary: '#a3a3a3' };
  const fill = 1000;
  const surface = [
    frame({ maxWidth: fill, maxHeight: fill, alignment: 'topLeading' }),
    containerBackground(colors.card, 'widget'),
  ];
  const label = [font({ size: 12, weight: 'semibold' }), foregroundStyle(colors.secondary)];
  const strong = [font({ size: 17, weight: 'semibold' }), foregroundStyle(colors.primary)];
  const account = props.account;

  // A tap outside a button opens the app.
  if (!account) {
    return (
      <VStack alignment="leading" modifiers={surface}>
        <Text modifiers={label}>QUICK LOG</Text>
        <Spacer />
        <Text modifiers={strong}>Open the app to log</Text>
      </VStack>
    );
  }

  const calendar = new Intl.DateTimeFormat('en', { timeZone: account.pinnedZone });
  // Entries for later midnights are drawn ahead of time, and the last one may be long past.
  const today = calendar.format(Math.max(environment.date.getTime(), Date.now()));
  const isToday = (time: number) => calendar.format(time) === today;
  const taps = props.taps ?? [];
  const count =
    (isToday(account.countedAt) ? account.count : 0) + taps.filter((tap) => isToday(tap.at)).length;

  const log = (): TimelineProps => ({
    taps: taps.concat({
      id: account.idPrefix + (Date.now() + taps.length).toString(16).padStart(12, '0'),
      userId: account.userId,
      at: Date.now(),
      timezone: calendar.resolvedOptions().timeZone,
      frozen: account.frozen,
    }),
  });

  return (
    <VStack alignment="leading" spacing={0} modifiers={surface}>
      <Text modifiers={label}>TODAY</Text>
      <Text
        modifiers={[
          font({ size: 48, weight: 'bold' }),
          foregroundStyle(colors.primary),
          minimumScaleFactor(0.5),
          privacySensitive(),
        ]}
      >
        {count}
      </Text>
      <Spacer minLength={0} />
      <Button
        target="log"
        onPress={log}
        modifiers={[buttonStyle('plain'), accessibilityLabel('Log one pouch')]}
      >
        <Text
          modifiers={[
            font({ size: 20, weight: 'semibold' }),
            foregroundStyle(colors.primary),
            frame({ maxWidth: fill, minHeight: 44 }),
            // Translucent, because a tinted home screen paints text and solid fills the same white.
            background(colors.primary + '33'),
            clipShape('roundedRectangle', 14),
          ]}
        >
          +1
        </Text>
      </Button>
    </VStack>
  );
}
