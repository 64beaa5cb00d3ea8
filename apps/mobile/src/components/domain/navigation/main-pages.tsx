import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Pager } from '~/components/layout/pager';
import { ScreenFrame } from '~/components/layout/screen';
import { MainHeader } from './main-header';

const titles = ['History', 'Home', 'Friends'] as const;
const home = titles.indexOf('Home');

type Props = {
  userName: string;
  pages: Record<(typeof titles)[number], (active: boolean) => ReactNode>;
};

/** Opens on Home. The other pages cost nothing until they are first visited. */
export function MainPages({ userName, pages }: Props) {
  const focused = useIsFocused();
  const [index, setIndex] = useState(home);
  const [mounted, setMounted] = useState([home]);
  const mount = (...positions: number[]) =>
    setMounted((before) => [...new Set([...before, ...positions])]);

  const select = (position: number) => {
    mount(position);
    setIndex(position);
  };

  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || index === home) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(home);
      return true;
    });
    return () => subscription.remove();
  }, [focused, index]);

  return (
    <ScreenFrame>
      <MainHeader userName={userName} titles={[...titles]} index={index} onSelect={select} />
      <Pager
        index={index}
        onIndexChange={select}
        onSwipeStart={() => mount(index - 1, index + 1)}
        pages={titles.map((title, position) => ({
          key: title,
          content: mounted.includes(position) ? pages[title](focused && position === index) : null,
        }))}
      />
    </ScreenFrame>
  );
}
