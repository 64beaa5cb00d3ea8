import type { WidgetFace } from '@pouch/core/widget/drawn-widget';
import { colors, radii, touchTarget, typeScale } from '@pouch/shared/design/tokens';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { formatDay, formatPouches } from '~/lib/format';

const surface = {
  width: 'match_parent',
  height: 'match_parent',
  justifyContent: 'space-between',
  padding: 12,
  borderRadius: radii.sheet,
  backgroundColor: colors.card,
} as const;

const text = (size: number, color: (typeof colors)[keyof typeof colors]) =>
  ({ fontSize: size, fontWeight: '600', color }) as const;

const label = text(typeScale.caption.size, colors.secondary);

export function androidLayout(face: WidgetFace | null) {
  if (!face) {
    return (
      <FlexWidget clickAction="OPEN_APP" accessibilityLabel="Open the app to log" style={surface}>
        <TextWidget text="QUICK LOG" style={label} />
        <TextWidget
          text="Open the app to log"
          style={text(typeScale.strong.size, colors.primary)}
        />
      </FlexWidget>
    );
  }
  // The date, not "Today": a picture stays as it is until Android lets the app draw again.
  const date = formatDay(face.day, 'medium');
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${date}: ${formatPouches(face.count)}`}
      style={surface}
    >
      <TextWidget text={date.toUpperCase()} maxLines={1} style={label} />
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        <TextWidget
          text={String(face.count)}
          allowFontScaling={false}
          style={text(40, colors.primary)}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="LOG"
        clickActionData={face.click}
        accessibilityLabel="Log one pouch"
        style={{
          width: 'match_parent',
          height: touchTarget,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radii.lg,
          backgroundColor: colors.primary,
        }}
      >
        <TextWidget text="+1" style={text(typeScale.subheading.size, colors.page)} />
      </FlexWidget>
    </FlexWidget>
  );
}
