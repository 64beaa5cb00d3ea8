import { MainPages } from '~/components/domain/navigation/main-pages';

export default function MainRoute() {
  return (
    <MainPages
      userName=""
      pages={{
        History: () => null,
        Home: () => null,
        Friends: () => null,
      }}
    />
  );
}
