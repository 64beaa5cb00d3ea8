import { FriendsPage } from '~/components/domain/friends/friends-page';
import { HistoryPage } from '~/components/domain/history/history-page';
import { HomePage } from '~/components/domain/home/home-page';
import { MainPages } from '~/components/domain/navigation/main-pages';
import { useMe } from '~/hooks/use-account';

export default function MainRoute() {
  return (
    <MainPages
      userName={useMe().profile?.displayName ?? ''}
      pages={{
        History: (active) => <HistoryPage active={active} />,
        Home: () => <HomePage />,
        Friends: (active) => <FriendsPage active={active} />,
      }}
    />
  );
}
