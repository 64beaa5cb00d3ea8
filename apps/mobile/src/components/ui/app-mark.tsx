import { colors } from '@pouch/shared/design/tokens';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const rim = { fill: 'none', stroke: colors.primary, strokeWidth: 7 };

/** The drawing in assets/mark.svg. */
export function AppMark({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={48} cy={48} r={43} strokeOpacity={0.25} {...rim} />
        <Path d="M48 5a43 43 0 1 1-43 43" strokeLinecap="round" {...rim} />
        <Rect
          x={24}
          y={36.5}
          width={48}
          height={23}
          rx={10}
          fill={colors.primary}
          transform="rotate(-28 48 48)"
        />
      </Svg>
    </View>
  );
}
