import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from './pager-props';

export function Pager({ pages, index, onIndexChange, onSwipeStart }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(index);
  const shownPage = useRef(index);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (shownPage.current === index) return;
    shownPage.current = index;
    if (reducedMotion) pager.current?.setPageWithoutAnimation(index);
    else pager.current?.setPage(index);
  }, [index, reducedMotion]);

  return (
    <PagerView
      ref={pager}
      style={{ flex: 1 }}
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent }) => {
        shownPage.current = nativeEvent.position;
        onIndexChange(nativeEvent.position);
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') onSwipeStart();
      }}
    >
      {pages.map(({ key, content }, position) => (
        <View key={key} collapsable={false} aria-hidden={position !== index}>
          {content}
        </View>
      ))}
    </PagerView>
  );
}
