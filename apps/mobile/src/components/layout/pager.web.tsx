import { View } from 'react-native';
import type { PagerProps } from './pager-props';

/** In a browser the pages do not swipe. Hidden ones stay mounted, as they do on a phone. */
export function Pager({ pages, index }: PagerProps) {
  return pages.map(({ key, content }, position) => (
    <View key={key} className={position === index ? 'flex-1' : 'hidden'}>
      {content}
    </View>
  ));
}
